import { formatInstant } from '@voter/rules';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { beforeEach, expect, test } from 'vitest';
import { useTestService } from '../../../../../test/support/service';

const service = useTestService();
let applicant;
beforeEach(async () => {
  applicant = await service.createApplicant();
});

const fetchReceipt = ({ id }, caller = applicant) =>
  caller.call('GET /requests/:id/receipt.pdf', { params: { id } });
const collapseSpaces = (text) => text.replace(/\s+/g, ' ');

async function readReceiptText(request) {
  const { body } = await fetchReceipt(request);
  const document = await getDocument({ data: new Uint8Array(body), verbosity: 0 }).promise;
  const { items } = await (await document.getPage(1)).getTextContent();
  await document.destroy();
  return collapseSpaces(items.map((item) => item.str).join(' '));
}

test('the receipt is a PDF named after the folio', async () => {
  const request = await applicant.submitRequest();
  expect(Object.fromEntries((await fetchReceipt(request)).headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': `attachment; filename="acuse-${request.folio}.pdf"`,
  });
});

test('it states the folio, modality, time of receipt and documents', async () => {
  const request = await applicant.submitRequest({ modality: 'early_domestic' });
  const receivedAt = formatInstant(request.submittedAt, 'es', service.election.timeZone);
  const text = await readReceiptText(request);
  expect(text).toContain(request.folio);
  expect(text).toContain('Voto anticipado en México');
  expect(text).toContain(collapseSpaces(receivedAt));
  expect(text).toContain('Justificante para votar por anticipado');
});

test('a name keeps its accents', async () => {
  const fullName = 'MUÑOZ ARGÜELLES ŁUCJA NGUYỄN';
  const request = await applicant.submitRequest({ card: { fullName } });
  expect(await readReceiptText(request)).toContain(fullName);
});

test("it follows the account's language", async () => {
  const request = await applicant.submitRequest();
  await applicant.call('PATCH /account', { body: { locale: 'en' } });
  expect(await readReceiptText(request)).toContain('Documents received');
});

test("another account's receipt is not found", async () => {
  const request = await applicant.submitRequest();
  expect((await fetchReceipt(request, await service.createApplicant())).status).toBe(404);
});
