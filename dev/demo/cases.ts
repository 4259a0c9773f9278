import { addMilliseconds, DAY_MS, HOUR_MS, isAbroad, MINUTE_MS, staffRoles } from '@voter/rules';
import type { Locale, Modality, StaffRole } from '@voter/rules';
import { generatePerson, type SamplePerson } from '../samples/person';
import { createRandom, type Random } from '../samples/random';

/** Each action adds exactly one status event, so a case's events count its finished steps. */
export type DemoAction = 'submit' | 'claim' | 'observe' | 'answer' | 'accept' | 'reject' | 'cancel';

export type DemoDefect =
  | 'old_proof'
  | 'other_signature'
  | 'blurred_card'
  | 'mistyped_cic'
  | 'mistyped_population_code'
  | 'mistyped_postal_code'
  | 'shared_proof'
  | 'duplicate_voter';

export interface DemoCase {
  seed: number;
  requestId: string;
  person: SamplePerson;
  /** Whose name is on the proof of address. */
  householder: SamplePerson;
  modality: Modality;
  locale: Locale;
  reviewerRole: StaffRole;
  defect?: DemoDefect;
  isMailRefused: boolean;
  steps: { action: DemoAction; at: Date }[];
}

interface Scenario {
  actions: DemoAction[];
  /** How long ago the last action took place. */
  ageInDays: [min: number, max: number];
  cleanCount: number;
  /** One more case for each. `shared_proof` and `duplicate_voter` refer to the preceding case. */
  defects?: DemoDefect[];
  isMailRefused?: true;
}

const SCENARIOS: Scenario[] = [
  { actions: ['claim', 'accept'], ageInDays: [3, 27], cleanCount: 16 },
  {
    actions: ['claim', 'observe', 'answer', 'accept'],
    ageInDays: [3, 18],
    cleanCount: 0,
    defects: ['other_signature', 'other_signature', 'old_proof'],
  },
  { actions: ['claim', 'reject'], ageInDays: [2, 3], cleanCount: 0, defects: ['duplicate_voter'] },
  { actions: ['claim', 'reject'], ageInDays: [5, 20], cleanCount: 2 },
  { actions: ['cancel'], ageInDays: [2, 20], cleanCount: 2 },
  { actions: ['claim', 'accept', 'cancel'], ageInDays: [1, 10], cleanCount: 1 },
  // Overdue and never notified, for the supervisor's queue.
  {
    actions: ['claim', 'observe'],
    ageInDays: [11, 14],
    isMailRefused: true,
    cleanCount: 0,
    defects: ['old_proof', 'other_signature'],
  },
  {
    actions: ['claim', 'observe'],
    ageInDays: [1, 6],
    cleanCount: 0,
    defects: [
      'old_proof',
      'other_signature',
      'other_signature',
      'blurred_card',
      'mistyped_postal_code',
    ],
  },
  {
    actions: ['claim', 'observe', 'answer'],
    ageInDays: [0.1, 2],
    cleanCount: 0,
    defects: ['mistyped_population_code', 'other_signature', 'old_proof', 'blurred_card'],
  },
  // One live claim for each member of staff.
  { actions: ['claim'], ageInDays: [0, 0], cleanCount: 3 },
  {
    actions: [],
    ageInDays: [0, 5],
    cleanCount: 14,
    defects: [
      'duplicate_voter',
      'mistyped_cic',
      'mistyped_population_code',
      'shared_proof',
      'blurred_card',
      'other_signature',
      'old_proof',
    ],
  },
];

const FIRST_SEED = 7001;
const WEIGHTED_MODALITIES: Modality[] = [
  'abroad_electronic',
  'abroad_postal',
  'abroad_electronic',
  'abroad_inperson',
  'abroad_electronic',
  'abroad_postal',
  'abroad_electronic',
  'early_domestic',
];

/** Plans the same cases for any `now`, with histories that end at or before it. */
export function planDemoCases(now: Date): DemoCase[] {
  const cases: DemoCase[] = [];
  for (const scenario of SCENARIOS) {
    const cleanCases = Array.from({ length: scenario.cleanCount }, () => undefined);
    for (const defect of [...cleanCases, ...(scenario.defects ?? [])]) {
      const seed = FIRST_SEED + cases.length;
      const random = createRandom(seed, 'demo-case');
      cases.push({
        seed,
        requestId: `${random.digits(8)}-de00-4000-8000-${random.digits(12)}`,
        ...planApplicant(seed, defect, cases.at(-1)),
        locale: random.boolean(0.85) ? 'es' : 'en',
        reviewerRole: staffRoles[seed % staffRoles.length] ?? 'reviewer',
        defect,
        isMailRefused: scenario.isMailRefused ?? false,
        steps: planSteps(random, scenario, now),
      });
    }
  }
  return cases;
}

function planApplicant(
  seed: number,
  defect?: DemoDefect,
  previousCase?: DemoCase,
): Pick<DemoCase, 'person' | 'householder' | 'modality'> {
  const modality = createRandom(seed, 'modality').pick(WEIGHTED_MODALITIES);
  const person = generatePerson(seed, { country: isAbroad(modality) ? undefined : 'MX' });
  if (previousCase && (defect === 'duplicate_voter' || defect === 'shared_proof')) {
    const other = previousCase.person;
    const duplicate = { ...other, email: `otro.${other.email}` };
    const relative = { ...person, address: other.address, phone: other.phone };
    return {
      person: defect === 'duplicate_voter' ? duplicate : relative,
      householder: other,
      modality: previousCase.modality,
    };
  }
  return { person, householder: person, modality };
}

function planSteps(random: Random, scenario: Scenario, now: Date): DemoCase['steps'] {
  const actions: DemoAction[] = ['submit', ...scenario.actions];
  const steps: DemoCase['steps'] = [];
  let at = addMilliseconds(now, -random.float(...scenario.ageInDays) * DAY_MS - MINUTE_MS);
  for (const action of actions.toReversed()) {
    const gapMs = action === 'claim' ? 2 * MINUTE_MS : random.float(8, 70) * HOUR_MS;
    if (steps.length > 0) at = addMilliseconds(at, -gapMs);
    steps.unshift({ action, at });
  }
  return steps;
}
