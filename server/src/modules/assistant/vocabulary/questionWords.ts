import type { RecordType } from '@siteroll/core/contracts/recordLink';

/** Words that shape a question but do not identify a record. They add to PostgreSQL's stop words. */
export const fillerWords = new Set(
  `tell show give find list know say says said mention mentioned please could would may might must
  ever anyone anybody anything someone somebody something thing things stuff much many long often
  last latest recent recently still yet already currently right get gets got go going went come came
  use used kind sort need needs happen happened happens trouble problem problems wrong us guy
  unit today yesterday week month year people call look looked
  one time times put take make made like ll ve re isn didn doesn hasn wasn aren`.split(
    /\s+/,
  ),
);

export const verbParticles = new Set([
  'away',
  'back',
  'behind',
  'down',
  'in',
  'off',
  'out',
  'up',
]);

/** A question about what is late, due, unfinished or low. */
export const presentStatePattern =
  /\b(?:overdue|late|behind|due|upcoming|coming up|unfinished|outstanding|pending|unresolved|still open|open (?:task|issue|job)s?|(?:is|are) open|left to do|to do|working on|assigned|on hold|in progress|attention|urgent|low|running out|run out of|reorder|restock|to (?:buy|order)|shopping|owes?d?|owing|arrears|unpaid|to pay|(?:not|\w+n['’]?t) paid|today|tomorrow|next week)\b/i;

/** A question that the newest of several similar records answers. */
export const latestPattern =
  /\b(?:last|latest|newest|recent(?:ly)?|current(?:ly)?|now|still)\b/i;

/** A question that several similar records answer together. */
export const listPattern =
  /^(?:list|show(?: me)? all)\b|\b(?:history|timeline|how many times|every time|(?:which|what|each|every|all(?: the)?) (?:units|apartments|flats|rooms)|(?:each|every) (?:unit|apartment|flat|room))\b/i;

/** A question whose answer depends on who did something. */
export const peoplePattern = /\b(?:who|whom|whose|(?:did|have) i)\b/i;

export const recordTypePatterns: Record<RecordType, RegExp> = {
  photo: /\b(?:photo|picture|pic|image|serial|plate|notice)s?\b/i,
  task: /\b(?:task|job|ticket|work order|request|working on|assigned)s?\b/i,
  walkthrough: /\b(?:walk ?-?through|walk|walked|tour)s?\b/i,
  issue:
    /\b(?:issue|problem|trouble|incident|complaint|ever|before|why|wrong|happened|any(?:one|body))s?\b/i,
  schedule: /\b(?:schedule|maintenance|how often|next|serviced?)s?\b/i,
  service: /\b(?:serviced?|maintenance|last(?! (?:week|month|year)))\b/i,
  inventoryItem:
    /\b(?:inventory|stock|supplies|how many|spare|low|reorder|restock|buy|shopping|running out|(?:we|i) out of|enough|kept|stored|where(?: is| are|['’]s)|have we got|do we (?:have|keep))\b/i,
  document:
    /\b(?:document|lease|contract|warranty|permit|policy|manual|allowed|rule|paperwork|agreement|certificate|report|how (?:much|long|late|early|big)|what time|have to|can (?:they|we|(?:an? |the |my )?(?:tenant|resident|guest)))s?\b/i,
  sop: /\b(?:sop|procedure|checklist|steps|how (?:do|to|should)|what (?:do|should) (?:i|we)|what to do|supposed to|if)s?\b/i,
  contact: /\b(?:contact|phone|number for|e-?mail|call|reach|who)s?\b/i,
  bill: /\b(?:bill|invoice|utilities|to pay|paying|payment|coming out|(?:i|we)(?: still)? owe)s?\b/i,
  ledger: /\b(?:rent|ledger|owes?|owed|owing|arrears|paid|balance)\b/i,
};
