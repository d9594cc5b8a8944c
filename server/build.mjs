import { build } from 'esbuild';
import { cp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

const serverDirectory = import.meta.dirname;
/** The optional argument is the directory that receives `dist`. */
const outputDirectory = path.resolve(
  process.argv[2] ?? serverDirectory,
  'dist',
);
const { dependencies } = JSON.parse(
  await readFile(path.join(serverDirectory, 'package.json'), 'utf8'),
);

await rm(outputDirectory, { recursive: true, force: true });
await build({
  absWorkingDir: serverDirectory,
  // Worker pools load their `<name>Worker.js` from beside the main file.
  entryPoints: ['src/main.ts', 'src/admin.ts', 'src/**/*Worker.ts'],
  entryNames: '[name]',
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'cjs',
  // Core is TypeScript source, so it is bundled.
  external: Object.keys(dependencies).filter(name => name !== '@siteroll/core'),
  logLevel: 'info',
});
for (const directory of [
  'src/db/migrations',
  'src/modules/drafts/extraction/ranking/weights',
]) {
  await cp(
    path.join(serverDirectory, directory),
    path.join(outputDirectory, path.basename(directory)),
    { recursive: true },
  );
}
