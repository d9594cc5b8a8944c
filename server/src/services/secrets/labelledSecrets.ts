import { findValueRanges, type TextRange } from './textRange';

// Every repetition is bounded, which keeps matching linear in the text length.
const WIFI = String.raw`(?:wi[-‑ ]?fi|wlan|wireless|hotspot)`;
const PASSWORD_LABEL = String.raw`\b(?:pass[ -]?(?:w[o0]rd|code|phrase|key)s?|passwd|pswd?|pwd?|p/w|psk|(?:${WIFI}|network|wpa[23]?|wep|security|router|admin|guest)[ -]?(?:key|pass|login)|${WIFI} code|pass(?= ?[:=]| \S{0,20}\d))\b`;
const CODE_LABEL = String.raw`\b(?:(?<!\b(?:error|fault|zip|post|postal|area|paint|colou?r|product|part|item|model|cost|gl|tax|bar|qr|dress|fire|to|promo|job|status) )codes?|(?:gate|door|alarm|entry|access|lock|key|pin)code|pins?|combo|combination|lock ?box|key ?(?:pad|safe|box)|padlock|passcodes?|disarm)(?![a-z])`;
const ENTRY_LABEL = String.raw`\b(?:gate|alarm|safe|buzzer|entry|(?:door|garage|lock|access)(?= ?[:=])|access(?= ?(?:#|number|no\b))(?: number| no\.?)?)`;

/** "for the lobby", between a label and its separator. */
const QUALIFIER = String.raw`(?: (?:for|to|of|on|at|in|has|have|was|got|changed|reset)\b[^\n.?!:=]{0,40}?| ?\([^\n)]{0,40}\))?`;
const VERB = String.raw`(?:['’]s| (?:is|are|was|(?:changed|reset|set|updated) to))(?: (?:now|still|just))?`;
const ORDINARY_WORD = String.raw`(?:a|an|the|and|or|but|for|to|of|on|in|at|is|are|was|has|have|had|not|no|does|doesn|isn|didn|won|will|should|must|can|needs?|required|reset|changed?|expired?|wrong|incorrect|protected|please|that|which|with|from|if|so|it|we|i|you|they|again|here|there|now|still|printed|written|kept|stored|posted)(?![\w@#$%&*-])`;
const QUOTED = String.raw`["“'‘][^\n"”]{1,80}["”'’]`;
const TOKEN = String.raw`[^\s]{1,80}(?<![.,;?)])`;
/** Up to the end of the line or of the sentence. */
const PHRASE = String.raw`(?:(?![.,;] |\.(?:\n|$)| [|·] )[^\r\n]){1,120}`;
const DIGIT_WORD = '(?:zero|oh|one|two|three|four|five|six|seven|eight|nine)';
const DATE = String.raw`(?:\d{4}-\d\d-\d\d|\d{1,2}/\d{1,2})`;
const CODE = String.raw`(?<![\w/-])(?<!\b(?:unit|apt|room|flat|suite) )(?<!\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6} (?:\d\d?,? )?)(?!${DATE})(?:[#*]?[a-z]{0,12}-?\d(?:[ ,.-]{0,2}\d){2,15}[a-z]{0,4}[#*]?|(?=[a-z]{0,12}\d[a-z]{0,12}\d)[a-z\d]{4,16}|${DIGIT_WORD}(?:[ ,-]{1,2}${DIGIT_WORD}){2,11})`;

const patterns = [
  String.raw`${PASSWORD_LABEL}${QUALIFIER}(?:${VERB})?(?:[ \t]{0,8}[:=]| [-–—])\s{0,16}(?<value>${PHRASE})`,
  String.raw`${PASSWORD_LABEL}${QUALIFIER}${VERB}\s{1,8}(?!${ORDINARY_WORD})(?<value>${QUOTED}|${TOKEN}(?: (?!${ORDINARY_WORD})${TOKEN}){0,4})`,
  String.raw`${PASSWORD_LABEL}(?: to)?\s{1,16}(?!${ORDINARY_WORD}|[-–—] )(?<value>${QUOTED}|${TOKEN})`,
  String.raw`${PASSWORD_LABEL} {0,8}[\r\n]\s{0,8}(?<value>${TOKEN}(?: ${TOKEN}){0,3}) {0,8}(?:[\r\n]|$)`,
  String.raw`${PASSWORD_LABEL}[^\n.?!]{0,40}? (?<value>(?=[^\s]{0,40}\d)(?=[^\s]{6})(?!${DATE})${TOKEN})`,
  String.raw`\b${WIFI}(?: ?[:=]| [-–—]| is)? {1,8}(?:[^\n/]{1,40}/ ?|(?=[^\s]{0,40}\d)(?=[^\s]{6}))(?<!\d/)(?!${DATE})(?<value>${TOKEN})`,
  String.raw`\b${WIFI} ?[:=] {0,8}(?<value>[^\s]{8,80})(?= ?(?:\r?\n|$))`,
  String.raw`${CODE_LABEL}[^\n.?!]{0,40}?\s{0,8}(?<value>${CODE})`,
  String.raw`\b(?:gate|door|alarm|entry|access|lock|lock ?box|garage|security|keypad) code(?: ?[:=]|${VERB}) {0,8}(?!${ORDINARY_WORD})(?<value>\b${TOKEN})`,
  String.raw`${ENTRY_LABEL}(?: is)?[ :=#-]{1,4}(?<value>${CODE})`,
  String.raw`${CODE_LABEL}(?<value>\d{3,16})`,
  String.raw`(?<value>${CODE}) (?:is|for|on|at|into|opens|unlocks) (?:\w{1,12} ){0,3}(?:${CODE_LABEL}|gate\b)`,
  String.raw`(?<value>${CODE}) to (?:open|unlock|disarm|arm|get in)\b`,
  String.raw`\b(?:alarm|gate|opens?|unlocks?)\b[^\n.?!]{0,40}? (?:with|using) (?<value>${CODE})`,
].map(source => new RegExp(source, 'dgi'));

/** Finds values that a label marks as a code or password: "gate code 4471", "wifi pw: tulip". */
export function findLabelledSecrets(text: string): TextRange[] {
  return patterns.flatMap(pattern => findValueRanges(text, pattern));
}
