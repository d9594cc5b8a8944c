import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

/** Bundles `viewer/` and pdf.js into one HTML page, whose policy allows no request and no other script. */
export async function buildViewerPage(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: ['viewer/main.ts'],
    bundle: true,
    minify: true,
    write: false,
    format: 'esm',
    target: ['chrome110', 'safari16.4'],
    loader: { '.wasm': 'binary', '.pfb': 'binary' },
  });
  const script = outputFiles[0]!.text;
  const scriptHash = createHash('sha256').update(script).digest('base64');
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}' 'wasm-unsafe-eval'`,
    "style-src 'unsafe-inline'",
    'img-src blob: data:',
    'font-src data:',
  ].join('; ');

  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Document</title>
<style>${await readFile('viewer/viewer.css', 'utf8')}</style>
</head>
<body>
<div id="scroller" tabindex="0"><div id="content"></div></div>
<div id="zoom-controls"><button id="zoom-out">−</button><button id="zoom-in">+</button></div>
<script type="module">${script}</script>
</body>
</html>
`;
}
