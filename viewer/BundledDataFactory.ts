import dingbatsFont from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb';
import symbolFont from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb';
import jbig2Decoder from 'pdfjs-dist/wasm/jbig2.wasm';
import jpeg2000Decoder from 'pdfjs-dist/wasm/openjpeg.wasm';

const bytesByFileName: Record<string, Uint8Array> = {
  'FoxitDingbats.pfb': dingbatsFont,
  'FoxitSymbol.pfb': symbolFont,
  'jbig2.wasm': jbig2Decoder,
  'openjpeg.wasm': jpeg2000Decoder,
};

/** Supplies the files that pdf.js would otherwise download: decoders for scans, and symbol fonts. */
export class BundledDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const bytes = bytesByFileName[filename];
    if (!bytes) {
      throw new Error(`${filename} is not bundled with the viewer`);
    }
    return bytes;
  }
}
