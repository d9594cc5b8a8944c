import manifest from '../../package.json';

export const appVersion = manifest.version;
