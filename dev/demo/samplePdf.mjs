import {PDFDocument} from 'pdf-lib';

/** Returns the bytes of a one-page PDF with `title` and `lines`. */
export async function createSamplePdf(title, lines = []) {
  const document = await PDFDocument.create();
  const page = document.addPage();
  page.drawText(title, {x: 56, y: 760, size: 22});
  page.drawText([...lines, '', 'Sample for demonstration only.'].join('\n'), {
    x: 56,
    y: 720,
    size: 12,
    lineHeight: 20,
  });
  return Buffer.from(await document.save());
}
