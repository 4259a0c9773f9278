import type { Election, PushScreen } from '@voter/contract';
import {
  describeTarget,
  formatInstant,
  getAnswerDeadline,
  languageTags,
  listOpenObservations,
  wording,
  type Locale,
  type ReasonCode,
  type NoticeKind,
} from '@voter/rules';
import type { MailContent } from '../../infra/mail/mailer';
import { renderMail, type MailBlock } from '../../infra/mail/render-mail';
import type { PushMessage } from '../../infra/push/push-sender';
import type { StoredObservation, StoredRequest } from '../requests/stored-request';
import { noticeTexts } from './notice-texts';

/** `request` is as it stands at delivery, which after an outage may be later than the event. */
export interface NoticeFacts {
  kind: NoticeKind;
  request: StoredRequest;
  election: Election;
  locale: Locale;
}

const screenPaths = { RequestDetail: '', Observations: '/observations', EditRequest: '/edit' };

const countryNames: Record<Locale, Intl.DisplayNames> = {
  es: new Intl.DisplayNames(languageTags.es, { type: 'region' }),
  en: new Intl.DisplayNames(languageTags.en, { type: 'region' }),
};

export function composeNoticePush(
  { kind, requestId }: { kind: NoticeKind; requestId: string },
  { pushToken, locale }: { pushToken: string; locale: Locale },
): PushMessage {
  const { title, summary } = noticeTexts[locale].kinds[kind];
  return { to: pushToken, title, body: summary, data: { requestId, screen: chooseScreen(kind) } };
}

export function composeNoticeMail(facts: NoticeFacts, appUrl: string): MailContent {
  const { kind, request, election, locale } = facts;
  const texts = noticeTexts[locale];
  const { title, summary } = texts.kinds[kind];
  const screen = chooseScreen(kind);
  const url = `${appUrl}/requests/${request.id}${screenPaths[screen]}`;
  const { modalities, statuses } = wording[locale];

  return renderMail({
    locale,
    subject: `${title} (${request.folio})`,
    title,
    blocks: [
      { type: 'paragraph', text: summary },
      ...composeDetails(facts),
      { type: 'link', label: texts.links[screen], url },
      { type: 'value', label: texts.folio, value: request.folio },
      {
        type: 'paragraph',
        text: `${modalities[request.modality]}. ${texts.currentStatus}: ${statuses[request.status]}.`,
      },
      composeHelpline(facts),
    ],
    footerLines: [`${election.authority.name} · ${election.name}`, texts.scamWarning],
  });
}

function chooseScreen(kind: NoticeKind): PushScreen {
  switch (kind) {
    case 'observed':
    case 'reminder':
    case 'extended':
      return 'Observations';
    case 'unlocked':
      return 'EditRequest';
    default:
      return 'RequestDetail';
  }
}

function composeDetails(facts: NoticeFacts): MailBlock[] {
  switch (facts.kind) {
    case 'observed':
      return facts.request.status === 'observed'
        ? composeOpenObservations(facts)
        : composeClosedObservations(facts);
    case 'reminder':
    case 'extended':
    case 'withdrawn':
      return composeOpenObservations(facts);
    case 'unlocked':
      return composeEditableTargets(facts);
    case 'rejected':
      return composeRejection(facts);
    default:
      return [];
  }
}

function composeOpenObservations(facts: NoticeFacts): MailBlock[] {
  const { request, election, locale } = facts;
  const deadline = getAnswerDeadline(request.observations);
  if (!deadline) return [];
  const texts = noticeTexts[locale];
  const lines = [formatInstant(deadline, locale, election.timeZone), texts.deadlineConsequence];
  return [
    { type: 'callout', title: texts.deadline, lines },
    ...composeDefects(listOpenObservations(request.observations), facts),
  ];
}

function composeClosedObservations(facts: NoticeFacts): MailBlock[] {
  return [
    { type: 'callout', title: noticeTexts[facts.locale].observationsClosed, lines: [] },
    ...composeDefects(listLatestObservations(facts.request), facts),
  ];
}

function composeEditableTargets({ request, locale }: NoticeFacts): MailBlock[] {
  const { editableFields, modality } = request;
  const lines = editableFields.map((target) => describeTarget(target, modality, locale));
  return lines.length > 0 ? [{ type: 'callout', title: noticeTexts[locale].editable, lines }] : [];
}

function composeRejection(facts: NoticeFacts): MailBlock[] {
  const { request, locale } = facts;
  if (!request.rejection) return [];
  const { reasonCode } = request.rejection;
  const title = `${noticeTexts[locale].reason}: ${wording[locale].reasons[reasonCode].title}`;
  return [
    { type: 'callout', title, lines: explainReason(request.rejection, locale) },
    ...composeDefects(reasonCode === 'unanswered' ? listLatestObservations(request) : [], facts),
  ];
}

function listLatestObservations({ observations }: StoredRequest): StoredObservation[] {
  return observations.filter(({ raisedAt }) => raisedAt === observations.at(-1)?.raisedAt);
}

function composeDefects(observations: StoredObservation[], facts: NoticeFacts): MailBlock[] {
  const { request, locale } = facts;
  return observations.map((observation) => {
    const target = describeTarget(observation.target, request.modality, locale);
    const title = `${target}: ${wording[locale].reasons[observation.reasonCode].title}`;
    return { type: 'section', title, lines: explainReason(observation, locale) };
  });
}

function explainReason(
  { reasonCode, note }: { reasonCode: ReasonCode; note: string | null },
  locale: Locale,
): string[] {
  const texts = noticeTexts[locale];
  const { problem, remedy } = wording[locale].reasons[reasonCode];
  const noteLines = note ? [`${texts.reviewerNote}: ${note}`] : [];
  return [problem, ...noteLines, `${texts.remedy}: ${remedy}`];
}

function composeHelpline({ election, locale }: NoticeFacts): MailBlock {
  const texts = noticeTexts[locale];
  const { phones } = election.authority;
  const lines = phones.map(({ country, number }) => {
    if (country) return `${countryNames[locale].of(country) ?? country}: ${number}`;
    return phones.length > 1 ? `${texts.otherCountries}: ${number}` : number;
  });
  return { type: 'section', title: texts.helpline, lines };
}
