// Each export is one namespace.
export { common } from './common';
export { device } from './device';
