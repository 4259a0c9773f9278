import type { Estimate } from '../fields/estimate';

const ACUTE = '\u0301';
const TILDE = '\u0303';
const DIERESIS = '\u0308';
const VOWEL = /[AEIOU]/;
// A strong vowel with the weak vowels around it, or weak vowels alone, make one syllable.
const SYLLABLE_NUCLEUS = /[IU]*[AEO][IU]*|[IU]+/g;

export interface WordLetter {
  character: string;
  hasMark: Estimate<boolean>;
}

/** The one mark that Spanish allows on the letter at `index` of an unmarked word, if any. */
function getPossibleMark(word: string, index: number): string {
  const character = word.charAt(index);
  if (character === 'N') return VOWEL.test(word.charAt(index + 1)) ? TILDE : '';
  if (index > 0 && /^GU[EI]/.test(word.slice(index - 1))) return DIERESIS;
  return VOWEL.test(character) ? ACUTE : '';
}

/** Spanish writes an accent only on a hiatus, or where the stress is not the default one. */
function isRegularAccent(word: string, index: number): boolean {
  const isWeakVowel = /[IU]/.test(word.charAt(index));
  const isNextToStrongVowel =
    /[AEO]H?$/.test(word.slice(0, index)) || /^[AEO]/.test(word.slice(index + 1));
  if (isWeakVowel && isNextToStrongVowel) return true;
  const positionFromEnd = word.slice(index).match(SYLLABLE_NUCLEUS)?.length;
  return positionFromEnd !== (/[AEIOUNS]$/.test(word) ? 2 : 1);
}

/** Spells a word with the marks seen above its letters. An irregular spelling is never sure. */
export function applyMarks(letters: readonly WordLetter[]): Estimate {
  const word = letters.map(({ character }) => character).join('');
  const marks = letters.map(({ hasMark }, index) =>
    hasMark.value ? getPossibleMark(word, index) : '',
  );

  const isSure = letters.every(({ character, hasMark }, index) => {
    if (!/[A-Z]/.test(character)) return true;
    // Clear ink above any other letter is a foreign mark, or shows that the background is too dark.
    if (!getPossibleMark(word, index)) return !(hasMark.value && hasMark.isSure);
    if (marks[index] !== ACUTE) return hasMark.isSure;
    return hasMark.isSure && marks.indexOf(ACUTE) === index && isRegularAccent(word, index);
  });
  const value = marks.map((mark, index) => word.charAt(index) + mark).join('');
  return { value: value.normalize('NFC'), isSure };
}
