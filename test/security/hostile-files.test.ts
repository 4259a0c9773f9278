import { expect, test } from 'vitest';
import {
  createDecompressionBombPdf,
  createPageImage,
  createPdf,
  createPdfDeclaringImage,
  createPngDeclaring,
} from '../support/files';
import { useTestService } from '../support/service';
import { sendUpload } from '../support/upload';

const service = useTestService();

test('files that would exhaust memory are refused while ordinary ones are accepted', async () => {
  const applicant = await service.createApplicant();
  const hostileFiles = [
    createDecompressionBombPdf(),
    createDecompressionBombPdf(),
    createPdfDeclaringImage(60_000, 60_000),
    createPngDeclaring(25_000, 25_000),
  ];
  const ordinaryFiles = [createPdf(), createPageImage().jpeg().toBuffer()];

  const responses = await Promise.all(
    [...hostileFiles, ...ordinaryFiles].map((file) => sendUpload(applicant, { file })),
  );

  expect(responses.map(({ status }) => status)).toEqual([422, 422, 413, 413, 201, 201]);
});
