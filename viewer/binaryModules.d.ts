// esbuild's `binary` loader imports these files as bytes.
declare module 'pdfjs-dist/wasm/*' {
  const bytes: Uint8Array;
  export default bytes;
}

declare module 'pdfjs-dist/standard_fonts/*' {
  const bytes: Uint8Array;
  export default bytes;
}

declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs';
