// Checks the parts of the phone builds that need no platform SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

type Platform = 'android' | 'ios';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const OUTPUT_DIRECTORY = 'build/native';
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const PLATFORMS: Platform[] = ['android', 'ios'];

const hermescPathsByHost: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: process.arch === 'x64' ? 'linux64-bin/hermesc' : undefined,
  win32: 'win64-bin/hermesc.exe',
};

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const { devDependencies } = readJson<{
  devDependencies: Record<string, string>;
}>('package.json');

/** Returns stdout. A failure throws an error that includes stderr. */
function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

function runReactNative(args: string[]): string {
  return runCommand(process.execPath, [REACT_NATIVE_CLI, ...args]);
}

function checkAutolinking() {
  const { dependencies }: AutolinkingConfig = JSON.parse(
    runReactNative(['config']),
  );
  const libraries = Object.entries(dependencies).filter(
    ([name]) => !(name in devDependencies),
  );
  assert(libraries.length > 0, 'Autolinking found no native library');
  for (const [name, { platforms }] of libraries) {
    for (const platform of PLATFORMS) {
      assert(platforms[platform], `${name} is not autolinked on ${platform}`);
    }
  }
  console.log(`Autolinking: ${libraries.length} native libraries`);
}

function checkCodegen(platform: Platform) {
  const outputPath = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  runReactNative([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputPath}`,
  ]);
  assert(existsSync(outputPath), `Codegen wrote nothing to ${outputPath}`);
  console.log(`${platform}: codegen succeeded`);
}

function buildBundle(
  platform: Platform,
  entryFile: string,
  name: string,
): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${name}.${platform}.bundle`);
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function isDevModule(modulePath: string): boolean {
  const relativePath = path.relative('.', modulePath).replaceAll(path.sep, '/');
  const packageName = /^node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(
    relativePath,
  )?.[1];
  return packageName
    ? packageName in devDependencies
    : /^(dev|test|bench|server)\//.test(relativePath);
}

function compileBytecode(bundlePath: string) {
  const hermescPath = hermescPathsByHost[process.platform];
  if (!hermescPath) {
    console.log(
      `${bundlePath}: not compiled, since hermesc has no build for ${process.platform} ${process.arch}`,
    );
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(`node_modules/hermes-compiler/hermesc/${hermescPath}`, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const megabytes = statSync(bytecodePath).size / 1024 ** 2;
  console.log(`${bundlePath}: ${megabytes.toFixed(1)} MB of Hermes bytecode`);
}

function checkReleaseBundle(platform: Platform) {
  const bundlePath = buildBundle(platform, 'index.js', 'release');
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const devModules = sources.filter(isDevModule);
  assert(
    devModules.length === 0,
    `The ${platform} release bundle contains development modules:\n${devModules.join('\n')}`,
  );
  console.log(`${platform}: ${sources.length} modules, none for development`);
  compileBytecode(bundlePath);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
for (const platform of PLATFORMS) {
  checkCodegen(platform);
  checkReleaseBundle(platform);
}
buildBundle('android', 'dev/phone/index.js', 'debug');
console.log('The debug entry point bundles');
