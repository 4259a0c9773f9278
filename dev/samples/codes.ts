import { calculatePopulationCheckDigit, compactDate, foldText } from '@voter/rules';
import type { PersonName } from './names';
import type { Random } from './random';

/** In the order of the states' numbers, 01 to 32. */
const STATE_CODES = `AS BC BS CC CL CM CS CH DF DG GT GR HG JC MC MN
  MS NT NL OC PL QT QR SP SL SR TC TS TL VZ YN ZS`.split(/\s+/);
const PARTICLES = new Set(['DE', 'DEL', 'LA', 'LOS']);
const SKIPPED_GIVEN_NAMES = new Set(['JOSE', 'MARIA']);
export const MRZ_LINE_LENGTH = 30;

interface BirthRecord extends PersonName {
  birthDate: string;
  sex: 'H' | 'M';
  stateNumber: number;
}

interface MrzData extends PersonName {
  cic: string;
  ocr: string;
  birthDate: string;
  sex: string;
  validityYear: number;
}

export function generateVoterKey(random: Random, record: BirthRecord): string {
  return [
    ...getCodeWords(record).map((word) => word.charAt(0) + findInnerConsonant(word)),
    compactDate(record.birthDate),
    String(record.stateNumber).padStart(2, '0'),
    record.sex,
    `${random.digits(1)}0${random.integer(0, 1)}`,
  ].join('');
}

export function generatePopulationCode(record: BirthRecord): string {
  const words = getCodeWords(record);
  const [firstSurname, secondSurname, givenName] = words;
  const body = [
    firstSurname.charAt(0),
    /[AEIOU]/.exec(firstSurname.slice(1))?.[0] ?? 'X',
    secondSurname.charAt(0),
    givenName.charAt(0),
    compactDate(record.birthDate),
    record.sex,
    STATE_CODES[record.stateNumber - 1] ?? 'NE',
    ...words.map(findInnerConsonant),
    record.birthDate < '2000' ? '0' : 'A',
  ].join('');
  return body + calculatePopulationCheckDigit(body);
}

export function generateMrzLines(random: Random, data: MrzData): string[] {
  const firstLine = `IDMEX${appendCheckDigit(data.cic)}<<${data.ocr}`;
  const birth = appendCheckDigit(compactDate(data.birthDate));
  const expiry = appendCheckDigit(compactDate(`${data.validityYear}-12-31`));
  const otherData = `<0${random.integer(0, 4)}<<${random.digits(5)}<`;
  const compositeDigit = computeCheckDigit(firstLine.slice(5) + birth + expiry + otherData);
  const surnames = [data.firstSurname, data.secondSurname].filter(Boolean).join(' ');
  const name = [surnames, data.givenNames].map(foldText).join('<<').replaceAll(' ', '<');

  return [
    firstLine,
    `${birth}${data.sex}${expiry}MEX${otherData}${compositeDigit}`,
    name.padEnd(MRZ_LINE_LENGTH, '<').slice(0, MRZ_LINE_LENGTH),
  ];
}

function getCodeWords(name: PersonName): [string, string, string] {
  return [
    getCodeWord(name.firstSurname),
    getCodeWord(name.secondSurname ?? 'X'),
    getCodeWord(name.givenNames),
  ];
}

/** Returns the word of `namePart` from which the codes take their letters. */
function getCodeWord(namePart: string): string {
  const words = foldText(namePart.replaceAll('Ñ', 'X'))
    .split(' ')
    .filter((word) => !PARTICLES.has(word));
  return words.find((word) => !SKIPPED_GIVEN_NAMES.has(word)) ?? words[0] ?? 'X';
}

function findInnerConsonant(word: string): string {
  return /[^AEIOU]/.exec(word.slice(1))?.[0] ?? 'X';
}

function appendCheckDigit(field: string): string {
  return `${field}${computeCheckDigit(field)}`;
}

/** The ICAO 9303 check digit, computed without the card reader's code, which these samples test. */
function computeCheckDigit(field: string): number {
  const weights = '731';
  const sum = Array.from(field.replaceAll('<', '0')).reduce(
    (total, character, index) => total + parseInt(character, 36) * Number(weights[index % 3]),
    0,
  );
  return sum % 10;
}
