const PROTECTED_OBJECT = String.raw`(?:gate|door|alarm|entry|entrance|access|lock|lock ?box|key ?(?:pad|safe|box)|padlock|garage|safe|security|buzzer|building|room|wi[-‑ ]?fi|wireless|network|router|internet)`;

const secretPatterns = [
  String.raw`\b(?:pass ?(?:word|code|phrase|key)s?|pwd?|p/w|credentials)\b`,
  String.raw`\b${PROTECTED_OBJECT}(?:['’]s)? ?(?:code|pin|combo|combination)s?\b`,
  String.raw`(?<!\b(?:error|fault|zip|paint|colou?r|fire|to) )\b(?:code|pin|combo|combination)s? (?:for|to|of|on|opens|unlocks)\b[^.?!]{0,40}\b(?:${PROTECTED_OBJECT}|get in|unit|\d+[a-z]?)\b`,
  String.raw`\b(?:wi[-‑ ]?fi|wireless|network|router|internet) (?:key|pass|login|details)\b`,
  String.raw`\b(?:what(?:['’]?s| is| are)|(?:tell|give|show|send) me) (?:the|our|all(?: the)?) (?:codes?|pins?|combo|combination|wi[-‑ ]?fi)\W*$`,
  String.raw`\b(?:account|routing|card) numbers?\b`,
  String.raw`\b(?:protected|secret) ?notes?\b`,
].map(source => new RegExp(source, 'i'));

/** "When was the gate code changed?" and "Is it up to building code?" ask for no secret value. */
const NON_SECRET_PHRASE =
  /^(?:when|who|why|how|has|have|was|did)\b(?!.*\bwhat\b)[^?]*\b(?:change|reset|update|rotate)d?\b|\bto building code\b/gi;

/** Selects the reply only. Secrets are masked in every prompt, whatever this returns. */
export function isSecretRequest(question: string): boolean {
  const remainingText = question.replace(NON_SECRET_PHRASE, '');
  return secretPatterns.some(pattern => pattern.test(remainingText));
}
