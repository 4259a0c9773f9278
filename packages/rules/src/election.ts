import { hasPassed } from './durations';
import type { Modality } from './vocabulary';

export interface RegistrationWindow {
  opensAt: string;
  closesAt: string;
}

/** The part of an election that rules depend on. Instants and dates are ISO 8601 strings. */
export interface ElectionTerms {
  electionDate: string;
  minValidityYear: number;
  registrationOpensAt: string;
  registrationClosesAt: string;
  cancelClosesAt: string;
  modalities: readonly Modality[];
  windows: Partial<Record<Modality, RegistrationWindow>>;
}

export type WindowState = 'not_offered' | 'upcoming' | 'open' | 'closed';

export function getWindowState(
  election: ElectionTerms,
  modality: Modality,
  now: Date,
): WindowState {
  const window = election.windows[modality];
  if (!window || !election.modalities.includes(modality)) return 'not_offered';
  if (hasPassed(window.closesAt, now) || hasPassed(election.registrationClosesAt, now)) {
    return 'closed';
  }
  const hasOpened = hasPassed(window.opensAt, now) && hasPassed(election.registrationOpensAt, now);
  return hasOpened ? 'open' : 'upcoming';
}

export function listOpenModalities(election: ElectionTerms, now: Date): Modality[] {
  return election.modalities.filter(
    (modality) => getWindowState(election, modality, now) === 'open',
  );
}

export interface ElectionError {
  path: string;
  code: 'required' | 'closes_before_opening' | 'outside_registration' | 'before_election';
}

export function findElectionErrors(
  election: ElectionTerms & { retentionDate: string },
): ElectionError[] {
  const errors: ElectionError[] = [];
  if (!isEarlier(election.registrationOpensAt, election.registrationClosesAt)) {
    errors.push({ path: 'registrationClosesAt', code: 'closes_before_opening' });
  }
  if (!isEarlier(election.registrationOpensAt, election.cancelClosesAt)) {
    errors.push({ path: 'cancelClosesAt', code: 'closes_before_opening' });
  }
  if (!isEarlier(election.electionDate, election.retentionDate)) {
    errors.push({ path: 'retentionDate', code: 'before_election' });
  }
  return [
    ...errors,
    ...election.modalities.flatMap((modality) => findWindowErrors(election, modality)),
  ];
}

function findWindowErrors(election: ElectionTerms, modality: Modality): ElectionError[] {
  const path = `windows.${modality}`;
  const window = election.windows[modality];
  if (!window) return [{ path, code: 'required' }];
  if (!isEarlier(window.opensAt, window.closesAt)) {
    return [{ path: `${path}.closesAt`, code: 'closes_before_opening' }];
  }
  if (isEarlier(window.opensAt, election.registrationOpensAt)) {
    return [{ path: `${path}.opensAt`, code: 'outside_registration' }];
  }
  if (isEarlier(election.registrationClosesAt, window.closesAt)) {
    return [{ path: `${path}.closesAt`, code: 'outside_registration' }];
  }
  return [];
}

function isEarlier(first: string, second: string): boolean {
  return Date.parse(first) < Date.parse(second);
}
