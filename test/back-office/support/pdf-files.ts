import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** A page covered by a black CCITT Group 4 image. It stays white if the image is not drawn. */
export function createFaxPdf() {
  const document = new PDFDocument();
  const image = document.ref({
    Subtype: 'Image',
    Width: 16,
    Height: 16,
    BitsPerComponent: 1,
    ColorSpace: 'DeviceGray',
    Filter: 'CCITTFaxDecode',
    DecodeParms: { K: -1, Columns: 16, Rows: 16, BlackIs1: true },
  });
  // Each set bit repeats the blank row above it, and `BlackIs1` inverts the result.
  image.end(Buffer.from([0xff, 0xff]));
  document.page.xobjects.Scan = image;
  document.scale(document.page.width, document.page.height).addContent('/Scan Do').end();
  return buffer(document);
}

export function createScriptedPdf() {
  const document = new PDFDocument();
  document.addNamedJavaScript('greeting', 'app.alert("Hello")');
  document.text('Sample bill').end();
  return buffer(document);
}
