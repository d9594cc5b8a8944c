import { NUMBERED_ROOM_WORD, UNIT_WORD } from './locations';
import { buildAlternation, compilePattern } from './terms';

/** After "1/2", makes it a size whatever precedes it: "shorten by 1/2 in". */
export const SIZE_SUFFIX = String.raw`(?:[/"”″]|[ -](?:inch|of an? |(?:hp|x|thick|full|turns?)\b|in(?=\.? ?(?:$|[\n,)]))))`;

/** The spellings of a date that are as often a size, a count or ordinary words. */
export const AMBIGUOUS_NUMBERS = /^\d\d?([/.-])\d\d?(?:\1\d\d)?$/;
export const AMBIGUOUS_WORDS =
  /^(?:\d\d? (?:may|march)|(?:may|march) first|sat|sun)$/i;
export const COMMON_FRACTION =
  /^(?:1\/[234]|2\/3|3\/4|[1357]\/8|(?:[13579]|11)\/16|24\/7)$/;

/** Words that follow a date. Any other word is taken for what a quantity counts. */
const DATE_FOLLOWER =
  buildAlternation(`at, by, before, after, if, or, and, so, as, but, because, when, in, for, from,
  to, with, per, please, pls, plz, thanks?, thx, asap, latest, sharp, only, morning, afternoon,
  evening, night, noon, am, pm, eod, is, would, works, i, we`);

export const NOUN_SUFFIX = compilePattern`^[ -](?!${DATE_FOLLOWER}\b|(?:${UNIT_WORD}|${NUMBERED_ROOM_WORD})\.? #?\d)[a-z]`;
export const QUANTITY_PREFIX = compilePattern`(?:\b(?:an?|x|size|version|firmware(?: to)?|(?:${UNIT_WORD}|room|floor|level|step|zone|bay|table)s?) |\d-)$`;
export const DAY_PREFIX =
  /(?:^|\n|: |\b(?:on|for|since|until|till|after(?: the)?) )$/i;
