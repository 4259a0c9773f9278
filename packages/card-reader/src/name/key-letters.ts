import { foldText } from '@voter/rules';

/** What a voter key takes from a word: its initial and its first inner consonant. */
export function getKeyLetters(word: string): string {
  const letters = foldText(word.replaceAll('Ñ', 'X'));
  return letters.charAt(0) + (/[^AEIOU ]/.exec(letters.slice(1))?.[0] ?? 'X');
}

/** Every pair that a key could take from `fullName`, whichever words the registry chose. */
export function listKeyLetters(fullName: string): string[] {
  const spellings = [fullName, fullName.replace(/[-'.]/g, 'X'), fullName.replace(/[-'.]/g, ' ')];
  // XX stands for a missing surname.
  return ['XX', ...spellings.flatMap((spelling) => spelling.split(' ').map(getKeyLetters))];
}

function splitKeyLetters(voterKey: string): string[] {
  return [0, 2, 4].map((index) => voterKey.slice(index, index + 2));
}

export function matchesKeyLetters(fullName: string, voterKey: string): boolean {
  const possiblePairs = listKeyLetters(fullName);
  return splitKeyLetters(voterKey).every((pair) => possiblePairs.includes(pair));
}

/** Writes Ñ for each N that `voterKey` has as X. */
export function restoreTildes(fullName: string, voterKey: string): string {
  const possiblePairs = listKeyLetters(fullName);
  const unmatchedPairs = splitKeyLetters(voterKey).filter((pair) => !possiblePairs.includes(pair));
  return fullName.replace(/\S+/g, (word) => {
    const withTilde = word.replace(/(?!^)N/, 'Ñ');
    return unmatchedPairs.includes(getKeyLetters(withTilde)) ? withTilde : word;
  });
}
