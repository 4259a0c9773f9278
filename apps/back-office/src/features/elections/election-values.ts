import { endpoints, type Election, type ElectionDefinition } from '@voter/contract';
import {
  findElectionErrors,
  modalities,
  type ElectionError,
  type Modality,
  type RegistrationWindow,
} from '@voter/rules';
import { DateTime } from 'luxon';

/** An election as its form holds it. Each instant is a wall-clock time in `timeZone`. */
export interface ElectionValues extends Omit<ElectionDefinition, 'minValidityYear'> {
  minValidityYear: string;
}

interface FormError {
  path: string;
  code: ElectionError['code'] | 'too_long' | 'link' | 'invalid';
}

const defaultAuthority: Election['authority'] = {
  name: '',
  links: {
    requirements: 'https://www.votoextranjero.mx',
    cardStatus: 'https://listanominal.ine.mx/scpln/',
  },
  phones: [
    { country: 'US', number: '1 866 986 8306' },
    { country: 'MX', number: '800 433 2000' },
    { country: null, number: '+52 55 5481 9897' },
  ],
};

/** Carries over from `previous` what rarely changes between elections. */
export function createNewElectionValues(previous?: Election): ElectionValues {
  return {
    name: '',
    electionDate: '',
    timeZone: previous?.timeZone ?? 'America/Mexico_City',
    minValidityYear: '',
    registrationOpensAt: '',
    registrationClosesAt: '',
    cancelClosesAt: '',
    retentionDate: '',
    modalities: [...modalities],
    windows: buildWindows(modalities, () => ({ opensAt: '', closesAt: '' })),
    authority: previous?.authority ?? defaultAuthority,
    privacyNotice: previous?.privacyNotice ?? {
      version: '1',
      url: '',
      summary: { es: '', en: '' },
    },
  };
}

export function toFormValues(election: Election): ElectionValues {
  const toLocalTime = (instant: string): string =>
    DateTime.fromISO(instant, { zone: election.timeZone })
      .startOf('second')
      .toISO({ includeOffset: false, suppressSeconds: true, suppressMilliseconds: true }) ?? '';
  return {
    ...election,
    ...convertTimes(election, modalities, toLocalTime),
    minValidityYear: String(election.minValidityYear),
  };
}

export function toDefinition(values: ElectionValues): ElectionDefinition {
  const toInstant = (localTime: string): string =>
    DateTime.fromISO(localTime, { zone: values.timeZone }).toUTC().toISO() ?? '';
  return {
    ...values,
    ...convertTimes(values, values.modalities, toInstant),
    minValidityYear: values.minValidityYear.trim() ? Number(values.minValidityYear) : undefined,
  };
}

/** The windows that began or ended with registration move with it, so that an extension takes effect. */
export function moveRegistrationBound(
  values: ElectionValues,
  bound: keyof RegistrationWindow,
  localTime: string,
): Partial<ElectionValues> {
  const field = bound === 'opensAt' ? 'registrationOpensAt' : 'registrationClosesAt';
  const windows = buildWindows(modalities, (modality) => {
    const window = values.windows[modality] ?? { opensAt: '', closesAt: '' };
    return window[bound] === values[field] ? { ...window, [bound]: localTime } : window;
  });
  return { [field]: localTime, windows };
}

export function findFormErrors(values: ElectionValues): FormError[] {
  const definition = toDefinition(values);
  const parsed = endpoints['PUT /admin/elections/:id'].body.safeParse(definition, {
    reportInput: true,
  });
  if (parsed.success) return findElectionErrors({ minValidityYear: 0, ...definition });
  return parsed.error.issues.map((issue) => {
    const path = issue.path.join('.');
    if (issue.input === '' || path === 'modalities') return { path, code: 'required' };
    if (issue.code === 'too_big' && issue.origin === 'string') return { path, code: 'too_long' };
    if (issue.code === 'invalid_format' && issue.format === 'url') return { path, code: 'link' };
    return { path, code: 'invalid' };
  });
}

type ElectionTimes = Pick<
  ElectionDefinition,
  'registrationOpensAt' | 'registrationClosesAt' | 'cancelClosesAt' | 'windows'
>;

function convertTimes(
  times: ElectionTimes,
  windowModalities: readonly Modality[],
  convertTime: (time: string) => string,
): ElectionTimes {
  return {
    registrationOpensAt: convertTime(times.registrationOpensAt),
    registrationClosesAt: convertTime(times.registrationClosesAt),
    cancelClosesAt: convertTime(times.cancelClosesAt),
    windows: buildWindows(windowModalities, (modality) => ({
      opensAt: convertTime(times.windows[modality]?.opensAt ?? times.registrationOpensAt),
      closesAt: convertTime(times.windows[modality]?.closesAt ?? times.registrationClosesAt),
    })),
  };
}

function buildWindows(
  windowModalities: readonly Modality[],
  buildWindow: (modality: Modality) => RegistrationWindow,
): ElectionDefinition['windows'] {
  return Object.fromEntries(windowModalities.map((modality) => [modality, buildWindow(modality)]));
}
