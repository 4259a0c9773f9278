import type { ElectionDefinition } from '@voter/contract';
import { addMilliseconds, DAY_MS, modalities } from '@voter/rules';

const WEEKS_UNTIL_ELECTION = 22;

/** Builds an election whose windows opened weeks before `now` and close weeks after it. */
export function buildDemoElection(now: Date): ElectionDefinition {
  const getDate = (dayOffset: number): string =>
    addMilliseconds(now, dayOffset * DAY_MS)
      .toISOString()
      .slice(0, 10);
  const getInstant = (dayOffset: number, mexicoCityTime: string): string =>
    new Date(`${getDate(dayOffset)}T${mexicoCityTime}-06:00`).toISOString();

  const window = { opensAt: getInstant(-45, '00:00'), closesAt: getInstant(60, '23:59') };
  const sundayOffset = WEEKS_UNTIL_ELECTION * 7 - now.getUTCDay();
  const electionDate = getDate(sundayOffset);

  return {
    name: `Elección de muestra ${electionDate.slice(0, 4)}`,
    electionDate,
    timeZone: 'America/Mexico_City',
    registrationOpensAt: window.opensAt,
    registrationClosesAt: window.closesAt,
    cancelClosesAt: getInstant(75, '23:59'),
    retentionDate: getDate(sundayOffset + 365),
    modalities: [...modalities],
    windows: Object.fromEntries(modalities.map((modality) => [modality, { ...window }])),
    authority: {
      name: 'Autoridad Electoral de Muestra',
      links: {
        requirements: 'https://www.votoextranjero.mx',
        cardStatus: 'https://listanominal.ine.mx/scpln/',
      },
      phones: [
        { country: 'US', number: '1 866 986 8306' },
        { country: 'MX', number: '800 433 2000' },
        { country: null, number: '+52 55 5481 9897' },
      ],
    },
    privacyNotice: {
      version: '1',
      url: 'https://www.votoextranjero.mx',
      summary: {
        es:
          'Usamos sus datos y documentos solo para revisar su solicitud y organizar su voto. ' +
          'Usted puede consultarlos, corregirlos, pedir que se borren u oponerse a su uso.',
        en:
          'We use your details and documents only to review your request and arrange your vote. ' +
          'You may see them, correct them, ask us to erase them or object to their use.',
      },
    },
  };
}
