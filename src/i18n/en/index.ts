// Each export is one namespace.
export { common } from './common';
export { device } from './device';
export { records } from './records';
export { site } from './site';
export { sync } from './sync';
export { tiles } from './tiles';
export { redaction } from './redaction';
