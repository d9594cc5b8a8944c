// pdf.js uses language features that Node 20 lacks. The polyfills apply only to this thread.
import 'core-js/stable';

export { extractOfficeText } from './extractOfficeText';
export { extractPdfText, inspectPdf } from './parsePdf';
