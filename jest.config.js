// Packages that ship only ES modules, which Jest loads after a transform.
const esmPackages = [
  'jose',
  'thumbhash',
  'p-limit',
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
    ...overrides,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('core'),
    createNodeProject('app'),
    createNodeProject('server'),
    createNodeProject('services'),
  ],
};
