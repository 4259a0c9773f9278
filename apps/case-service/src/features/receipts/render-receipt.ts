import { buffer } from 'node:stream/consumers';
import type { Election } from '@voter/contract';
import { describeTarget, formatInstant, languageTags, wording, type Locale } from '@voter/rules';
import type { StoredRequest } from '../requests/stored-request';
import {
  createPage,
  drawFolio,
  drawFootnote,
  drawMasthead,
  drawNotice,
  drawNumberedList,
  drawRow,
  drawTitle,
} from './receipt-layout';
import { receiptTexts } from './receipt-texts';

export interface Receipt {
  request: StoredRequest;
  election: Election;
  locale: Locale;
  issuedAt: Date;
}

export function renderReceipt({ request, election, locale, issuedAt }: Receipt): Promise<Buffer> {
  const texts = receiptTexts[locale];
  const { productName, modalities, statuses } = wording[locale];
  const { authority, timeZone } = election;
  const page = createPage(`${texts.title} ${request.folio}`, languageTags[locale]);

  drawMasthead(page, productName);
  drawTitle(page, texts.title, texts.summary);
  drawFolio(page, texts.folio, request.folio);
  drawRow(page, texts.name, request.card.fullName);
  drawRow(page, texts.election, election.name);
  drawRow(page, texts.modality, modalities[request.modality]);
  drawRow(page, texts.receivedAt, formatInstant(request.submittedAt, locale, timeZone));
  drawRow(page, texts.status, statuses[request.status]);
  drawNumberedList(
    page,
    texts.documents,
    request.documents.map(({ kind }) => describeTarget(kind, request.modality, locale)),
  );
  drawNotice(page, texts.disclaimerTitle, texts.disclaimer);
  drawFootnote(page, [
    `${authority.name} · ${authority.links.requirements}`,
    `${texts.phones}: ${authority.phones.map((phone) => phone.number).join(' · ')}`,
    `${texts.issuedAt} ${formatInstant(issuedAt.toISOString(), locale, timeZone)}`,
  ]);

  page.end();
  return buffer(page);
}
