// A page loaded from file:// cannot start a module worker. With this import pdf.js parses in the page.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { BundledDataFactory } from './BundledDataFactory';
import { content, scroller } from './elements';
import { PdfPage } from './PdfPage';

const RENDER_DEBOUNCE_MS = 150;

function observeIntersections(
  pages: PdfPage[],
  rootMargin: string,
  listener: (page: PdfPage, isIntersecting: boolean) => void,
) {
  const pagesByElement = new Map<Element, PdfPage>(
    pages.map(page => [page.element, page]),
  );
  const observer = new IntersectionObserver(
    entries => {
      for (const { target, isIntersecting } of entries) {
        listener(pagesByElement.get(target)!, isIntersecting);
      }
    },
    { root: scroller, rootMargin },
  );
  pages.forEach(page => observer.observe(page.element));
}

function renderAfterZoom(pages: PdfPage[]) {
  let timerId: number | undefined;
  new ResizeObserver(() => {
    clearTimeout(timerId);
    timerId = window.setTimeout(
      () => pages.forEach(page => page.render()),
      RENDER_DEBOUNCE_MS,
    );
  }).observe(content);
}

/**
 * Resolves with the page count. Scripts in the PDF never run, because the scripting sandbox
 * and the annotation layer of pdf.js are not bundled.
 */
export async function showPdf(
  file: Blob,
  onPageChange: (pageNumber: number) => void,
): Promise<number> {
  const pdf = await getDocument({
    data: await file.arrayBuffer(),
    BinaryDataFactory: BundledDataFactory,
  }).promise;
  const pages = await Promise.all(
    Array.from(
      { length: pdf.numPages },
      async (_, index) => new PdfPage(await pdf.getPage(index + 1)),
    ),
  );
  content.replaceChildren(...pages.map(page => page.element));

  observeIntersections(pages, '100%', (page, isIntersecting) =>
    page.setNearViewport(isIntersecting),
  );
  // This margin shrinks the viewport to its horizontal centre line.
  observeIntersections(pages, '-50% 0px', (page, isIntersecting) => {
    if (isIntersecting) {
      onPageChange(pages.indexOf(page) + 1);
    }
  });
  renderAfterZoom(pages);
  return pages.length;
}
