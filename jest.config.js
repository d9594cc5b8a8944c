const { availableParallelism } = require('node:os');

// Set here because a test's process.env is a copy that ONNX Runtime does not see.
process.env.ORT_DISABLE_TELEMETRY = '1';

// Packages that ship only ES modules, which Jest loads after a transform.
const esmPackages = [
  'jose',
  'thumbhash',
  'p-limit',
  'p-timeout',
  'yocto-queue',
  'file-type',
  'strtok3',
  'token-types',
  'uint8array-extras',
  '@tokenizer',
  '@borewit',
  '@gutenye',
];

function createNodeProject(name, overrides) {
  return {
    displayName: name,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
    transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    transformIgnorePatterns: [`/node_modules/(?!(${esmPackages.join('|')})/)`],
    // Jest lacks the `module-sync` export condition, with which Node resolves this package.
    moduleNameMapper: { '^file-type$': require.resolve('file-type') },
    ...overrides,
  };
}

module.exports = {
  testTimeout: 60_000,
  // Each worker's servers open up to 20 of PostgreSQL's default 100 connections.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    createNodeProject('core'),
    createNodeProject('app'),
    createNodeProject('server'),
    createNodeProject('services'),
  ],
};
