// Each export is one namespace.
export { common } from './common';
