import { buildAlternation, parseTerms } from './terms';

/** A heading made only of these words and numbers says nothing about the problem. */
export const genericHeadingWords = new Set(
  parseTerms(`new, maintenance, repair, repairs, service, work, works, job, request, requests, order,
    orders, ticket, tickets, issue, issues, problem, task, tasks, case, item, wo, form, sheet, slip,
    card, report, log, list, punch, snag, snagging, defect, details, detail, notice, notification,
    update, updated, status, submitted, created, received, assigned, opened, urgent, help, please,
    question, quick, hello, hi, follow, following, reminder, fyi, important, emergency, needed,
    message, voicemail, tenant, resident, guest, unit, apt, apartment, flat, room, number, subject,
    confirmation, attention, favor, favour, another, one, thing`),
);

/** Ends the name of a form. */
export const FORM_WORD = buildAlternation(
  `(?:event|work|service|job|repair) order, observation, report, form, sheet, log, checklist, slip, docket, record`,
);

/** Starts the name of a form. */
export const FORM_TOPIC_WORD = buildAlternation(
  `safety, hazard, fire, banquet, function, event, run, cleaning, grounds, electrical, plumbing, hvac, janitorial,
  housekeeping, maintenance, site, daily, incident, inspection, fire door, setup, av`,
);

/** Starts a line that a mail program or a company adds to every message. */
export const FOOTER_START =
  buildAlternation(`sent from (?:my|mail|outlook|yahoo), get outlook,
  this (?:e-?mail|message|communication|transmission)(?: and any [a-z ]+?)? (?:is|are|may|was|contains),
  this is an automat[a-z]+ (?:message|e-?mail|notification)(?!:), confidentiality, disclaimer, if you (?:are not the|received this),
  (?:please )?do not reply, (?:to )?unsubscribe, you are receiving, you received this,
  please consider the environment, view (?:it|this|request|ticket|in), signed in as, logged in as,
  powered by, copyright, ©`);

/** Captions a list of other tickets. */
export const RELATED_LIST_CAPTION = String.raw`(?:(?:my|your|other|related|recent|similar|previous|past|linked|more|upcoming|also) ){1,2}(?:open |closed )?(?:queue|open|work orders|orders|tickets|requests|tasks|jobs|issues|items|repairs)|also at|more from|up next|next up|queue|related`;

/** The wording of signs, packaging and printed instructions. */
export const NOTICE_WORD =
  buildAlternation(`^do not, ^keep, ^no (?:smoking|parking|entry|frost|dumping),
  warning, caution, danger, every, each, only, always, if, in case, weekly, monthly, annually, proof,
  resistant, free, before (?:use|using|servicing)`);

/** Says that something needs work even with no ticket around it, as on a handwritten note. */
export const EXPLICIT_REQUEST_WORD =
  buildAlternation(`broken?, leak(?:s|y|ing)?, drip(?:s|ping), clogged,
  blocked, stuck, jammed, cracked, damaged, missing, loose, dead, faulty, flicker(?:s|ing), frayed, torn, cuts out, keeps, stopped,
  out of order, ^out of, order more, (?:is|are) out, not [a-z]+ing, (?:will|does|is) not, won['’]?t, doesn['’]?t, isn['’]?t,
  no (?:heat|heating|power|water|hot water), needs?, fix, repair, replace, repaint, restock, unclog,
  patch, pls, mice, roaches, ants`);

/** Appears around a request on a screen or form, and not on packaging. */
export const TICKET_WORD =
  buildAlternation(`work order, tickets?, requests?, tasks?, assigned, priority,
  status, inbox, reply, i?message, punch list, snag`);
