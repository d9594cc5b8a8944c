import {
  breakTextIntoLines,
  PageSizes,
  PDFDocument,
  rgb,
  StandardFonts,
  type RGB,
} from 'pdf-lib';

export interface PdfContent {
  title: string;
  issuer?: string;
  accentColor?: RGB;
  pages: { heading: string; text: string }[][];
}

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.Letter;
const MARGIN = 56;
const HEADER_HEIGHT = 130;
const FONT_SIZE = 14;
const LINE_HEIGHT = 21;

export async function renderPdf({
  title,
  issuer = '',
  accentColor = rgb(0.11, 0.2, 0.33),
  pages,
}: PdfContent): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);

  pages.forEach((sections, pageIndex) => {
    const page = pdf.addPage(PageSizes.Letter);
    page.setFont(font);
    let y = PAGE_HEIGHT - MARGIN;
    if (pageIndex === 0) {
      const color = rgb(1, 1, 1);
      y = PAGE_HEIGHT - HEADER_HEIGHT;
      page.drawRectangle({
        x: 0,
        y,
        width: PAGE_WIDTH,
        height: HEADER_HEIGHT,
        color: accentColor,
      });
      page.drawText(issuer, { x: MARGIN, y: y + 76, size: FONT_SIZE, color });
      page.drawText(title, {
        x: MARGIN,
        y: y + 38,
        size: 28,
        font: boldFont,
        color,
      });
    }
    for (const { heading, text } of sections) {
      y -= 2 * LINE_HEIGHT;
      page.drawText(heading, {
        x: MARGIN,
        y,
        size: 16,
        font: boldFont,
        color: accentColor,
      });
      const lines = breakTextIntoLines(
        text,
        [' '],
        PAGE_WIDTH - 2 * MARGIN,
        line => font.widthOfTextAtSize(line, FONT_SIZE),
      );
      for (const line of lines) {
        y -= LINE_HEIGHT;
        page.drawText(line, { x: MARGIN, y, size: FONT_SIZE });
      }
    }
    page.drawText(`${pageIndex + 1} / ${pages.length}`, {
      x: MARGIN,
      y: 36,
      size: 10,
    });
  });
  return Buffer.from(await pdf.save());
}
