import { PDFDocument, PDFHexString } from 'pdf-lib';

/** A PDF whose encryption dictionary rejects the empty password. */
export async function createEncryptedPdf() {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  const passwordHash = PDFHexString.of('ab'.repeat(32));
  pdf.context.trailerInfo.Encrypt = pdf.context.obj({
    Filter: 'Standard',
    V: 1,
    R: 2,
    P: -4,
    O: passwordHash,
    U: passwordHash,
  });
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}
