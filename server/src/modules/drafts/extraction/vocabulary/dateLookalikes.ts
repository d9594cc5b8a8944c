import { NUMBERED_ROOM_WORD, UNIT_WORD } from './locations';
import { buildAlternation, compilePattern } from './terms';

const FRACTION = '(?:1/[234]|2/3|3/4|[1357]/8|(?:[13579]|11)/16)';

/** After "1/2", makes it a size whatever precedes it: "shorten by 1/2 in". */
export const SIZE_SUFFIX = String.raw`(?:[/"″]|[ -]inch|(?<=\b${FRACTION})(?:”|[ -](?:of an? |(?:hp|x|thick|full|turns?)\b|in(?=\.? ?(?:$|[\n,)])))))`;

export const COMMON_FRACTION = compilePattern`^(?:${FRACTION}|24/7)$`;
export const AMBIGUOUS_NUMBERS = /^\d\d?([/.-])\d\d?(?:\1\d\d)?$/;
export const AMBIGUOUS_WORDS = /^(?:(?:may|march) first|sat|sun)$/i;

/** Words that follow a date. After a fraction, any other word is taken for what it measures. */
const DATE_FOLLOWER =
  buildAlternation(`at, by, before, after, around, between, if, or, and, so, as, but, because, when,
  in, for, from, to, with, per, please, pls, plz, thanks?, thx, cheers, asap, latest, sharp, only,
  first thing, any ?time, morning, afternoon, evening, night, noon, am, pm, eod, is, would, works, i, we`);

/** Things that are specified or counted with a group of numbers: "12/2 wire", "2/5 lights". */
const SPECIFIED_NOUN =
  buildAlternation(`wire, cable, cord, romex, mc, nm, uf, awg, amps?, volts?, mfd, (?:run )?cap,
  capacitor, fertili[sz]er, pitch, screws?, bolts?, mix, x, lights, bulbs, of`);

export const NOUN_SUFFIX = compilePattern`^[ -](?!${DATE_FOLLOWER}\b|(?:${UNIT_WORD}|${NUMBERED_ROOM_WORD})\.? #?\d)[a-z]`;
export const SPECIFIED_NOUN_SUFFIX = compilePattern`^[ -]${SPECIFIED_NOUN}\b`;
/** Makes "may" a verb. */
export const MODAL_SUFFIX =
  /^ (?:need|be|have|not|also|still|just|get|require|want|leak)\b/i;
export const SPECIFICATION_PREFIX =
  /(?:\b(?:x|size|version|firmware(?: to)?) |\d-)$/i;
export const LOCATION_PREFIX = compilePattern`\b(?:${UNIT_WORD}|room|floor|level|step|zone|bay|table)s? $`;
export const DAY_PREFIX =
  /(?:^|\n|: |\b(?:on|for|since|until|till|after(?: the)?) )$/i;
