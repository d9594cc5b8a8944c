import { pageLayout } from '@siteroll/core/pdf/pageLayout';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { generatePDF, type PDFOptions } from 'react-native-html-to-pdf';
import type { PdfRenderer } from '../pdfRenderer';
import { moveToTemporaryArea } from './paths';

// The native module keeps the state of a single conversion.
const runExclusively = pLimit(1);

function buildOptions(html: string): PDFOptions {
  const { width, height, margin } = pageLayout;
  if (Platform.OS === 'android') {
    // Android ignores `padding` and takes the margins from CSS.
    const pageStyle = `<style>@page { margin: ${margin}pt; }</style>`;
    return { html: html + pageStyle, width, height };
  }
  // The default `bgColor` is beige.
  return {
    html,
    width,
    height,
    padding: margin,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  };
}

export const pdfRenderer: PdfRenderer = {
  async renderPdf(html) {
    const { filePath } = await runExclusively(() =>
      generatePDF(buildOptions(html)),
    );
    return moveToTemporaryArea(filePath, '.pdf');
  },
};
