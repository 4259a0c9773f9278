import { foldText, type CardValues, type RequestFields } from '@voter/rules';
import { generatePopulationCode, generateVoterKey } from './codes';
import { generateName, type PersonName } from './names';
import { createRandom } from './random';
import { generateResidence, type Residence } from './residences';

export type CardModel = 'E' | 'F' | 'G' | 'H' | '2026';

/** The seven card fields, as a request carries them. */
type SampleCard = Omit<CardValues, 'populationCode'>;

export interface SamplePerson extends Residence {
  name: PersonName;
  card: SampleCard;
  model: CardModel;
  populationCode: string;
  email: string;
}

export interface PersonOptions {
  name?: PersonName;
  sex?: SampleCard['sex'];
  model?: CardModel;
  /** By default next year or later, so that the card is valid whenever the code runs. */
  validityYear?: number;
  /** Country of residence. By default, one outside Mexico. */
  country?: string;
}

const VALIDITY_YEARS: Record<CardModel, [min: number, max: number]> = {
  E: [2024, 2029],
  F: [2026, 2029],
  G: [2030, 2036],
  H: [2030, 2036],
  '2026': [2036, 2037],
};
const WEIGHTED_MODELS: CardModel[] = ['E', 'E', 'F', 'G', 'G', 'G', 'H', 'H', '2026', '2026'];
const FOREIGN_BIRTH_STATE_NUMBERS = [87, 88];

/** Invents a person whose name, birth date and codes agree. One seed always gives one person. */
export function generatePerson(seed: number, options: PersonOptions = {}): SamplePerson {
  const random = createRandom(seed, 'person');
  const birthSex = random.pick(['H', 'M'] as const);
  const name = options.name ?? generateName(createRandom(seed, 'name'), birthSex);
  const birthTime = random.float(Date.UTC(1938, 0, 1), Date.UTC(2005, 0, 1));
  const birthDate = new Date(birthTime).toISOString().slice(0, 10);
  const stateNumber = random.boolean(0.04)
    ? random.pick(FOREIGN_BIRTH_STATE_NUMBERS)
    : random.integer(1, 32);
  const birthRecord = { ...name, birthDate, sex: birthSex, stateNumber };
  const model = options.model ?? createRandom(seed, 'model').pick(WEIGHTED_MODELS);
  const sex = random.boolean(0.04) && model !== 'E' && model !== 'F' ? 'X' : birthSex;
  const nextYear = new Date().getUTCFullYear() + 1;
  const validityYear = Math.max(random.integer(...VALIDITY_YEARS[model]), nextYear);
  const mailbox = foldText(name.givenNames.charAt(0) + name.firstSurname).replaceAll(' ', '');

  return {
    name,
    model,
    card: {
      fullName: [name.firstSurname, name.secondSurname, name.givenNames].filter(Boolean).join(' '),
      voterKey: generateVoterKey(random, birthRecord),
      cic: `${random.integer(0, 2)}${random.digits(8)}`,
      ocr: `${random.integer(0, 5)}${random.digits(12)}`,
      birthDate,
      sex: options.sex ?? sex,
      validityYear: options.validityYear ?? validityYear,
    },
    populationCode: generatePopulationCode(birthRecord),
    email: `${mailbox.toLowerCase()}${seed}@example.org`,
    ...generateResidence(createRandom(seed, 'residence'), options.country),
  };
}

/** Returns what `person` would type into a request. */
export function toRequestFields(person: SamplePerson): RequestFields {
  const { card, populationCode, email, phone, address } = person;
  return {
    card: { ...card },
    person: { populationCode, email, phone, residenceCountry: address.country },
    address: { ...address, lat: null, lng: null },
  };
}
