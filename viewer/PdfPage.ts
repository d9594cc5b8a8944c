import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Below the canvas limit of iOS, which is 16.7 million pixels. */
const MAX_CANVAS_PIXELS = 8_000_000;

/** One page, which holds a canvas only while it is near the viewport. */
export class PdfPage {
  readonly element = document.createElement('section');
  private readonly page: PDFPageProxy;
  private isNearViewport = false;

  constructor(page: PDFPageProxy) {
    this.page = page;
    const { width, height } = page.getViewport({ scale: 1 });
    this.element.className = 'page';
    this.element.style.aspectRatio = `${width} / ${height}`;
  }

  async setNearViewport(isNearViewport: boolean) {
    this.isNearViewport = isNearViewport;
    if (isNearViewport) {
      await this.render();
    } else {
      this.element.replaceChildren();
      this.page.cleanup();
    }
  }

  /** Draws the page at its current width. */
  async render() {
    if (!this.isNearViewport) {
      return;
    }
    const children = await Promise.all([
      this.createCanvas(),
      this.createText(),
    ]);
    // The page may have left the viewport during rendering.
    if (this.isNearViewport) {
      this.element.replaceChildren(...children);
    }
  }

  private async createCanvas(): Promise<HTMLCanvasElement> {
    const { width, height } = this.page.getViewport({ scale: 1 });
    const scale = Math.min(
      (this.element.clientWidth * devicePixelRatio) / width,
      Math.sqrt(MAX_CANVAS_PIXELS / (width * height)),
    );
    const viewport = this.page.getViewport({ scale });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await this.page.render({ canvas, viewport }).promise;
    return canvas;
  }

  private async createText(): Promise<HTMLElement> {
    // `getTextContent` iterates a ReadableStream asynchronously, which older WebKit versions cannot.
    const reader = this.page.streamTextContent().getReader();
    const paragraph = document.createElement('p');
    paragraph.className = 'screen-reader-text';
    for (
      let chunk = await reader.read();
      !chunk.done;
      chunk = await reader.read()
    ) {
      const items: { str: string }[] = chunk.value.items;
      paragraph.append(items.map(item => `${item.str} `).join(''));
    }
    return paragraph;
  }
}
