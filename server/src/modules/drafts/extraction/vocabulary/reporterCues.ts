import { DATE_EXPRESSION } from '../fields/dateExpression';
import { NUMBERED_ROOM_WORD, ROOM_NOUN, UNIT_WORD } from './locations';
import {
  DEPARTMENT,
  GREETING,
  ORGANIZATION,
  RAISED_VERB,
  RECORDED_VERB,
  REPORTING_VERB,
  ROLE,
  SIGN_OFF,
} from './people';
import { compilePattern } from './terms';

/** Captures the text after a cue without consuming it, so that a later cue in it still matches. */
const REST = '(?=(?<value>.{2,80}))';
const UNIT_MENTION = String.raw`(?:(?:${UNIT_WORD}|${NUMBERED_ROOM_WORD}|number|no)\.? ?)?#?[a-z]?-?\d{1,5}-?[a-z]?\b`;
/** "in 4B" or "(housekeeping)", between a name and its verb. */
const ORIGIN = String.raw`(?: ?\([^)]{1,30}\)|,? (?:(?:in|from|at|of) )?${UNIT_MENTION},?| (?:in|from|at) (?:[\w'’]{1,15} ){0,3}?[\w'’]{1,15}(?: \([^)]{1,30}\))?|, [^,]{1,40},)`;

/** "Reported by …" */
export const RAISED_BY = compilePattern`\b(?:${RAISED_VERB}:?(?: (?:on|via|through|at|to) [^.]{2,20}?| ${DATE_EXPRESSION}| \S{3,10})? ?by|on behalf of|req)[ :]{1,3}${REST}`;
/** "Voicemail from …" */
export const RECEIVED_FROM = compilePattern`\b(?:call|voicemail|voice message|message|text|e-?mail|request|complaint|report|note|heard|fwd?|forwarded|(?:passing|forwarding|relaying)(?: this| it)?(?: along| on)?)(?: came(?: in)?| is)? from[ :]{1,3}${REST}`;
/** "Spoke with …" */
export const HEARD_FROM = compilePattern`\b(?:according to|(?:spoke|talked) (?:to|with)|phone with|(?:ran|bumped) into|per)[ :]{1,3}${REST}`;
/** The writer has the problem, so others whom they mention did not raise it. */
export const FIRST_HAND = compilePattern`^(?:\w{1,10}[,!]? ){0,2}?(?:i (?:live|called|reported|e-?mailed|rent)|i(?:['’]?m| am) in ${UNIT_WORD}|(?:my|our)(?! ${ROLE}))\b`;
/** "Opened 2 days ago by …" */
export const RECORDED_BY = compilePattern`(?:\b${RECORDED_VERB}(?: [^.]{3,24}?)? |^)by[ :]{1,3}${REST}`;
/** "Tenant is …", "the resident in 4B, …" */
export const OCCUPANT = compilePattern`(?:(?<!(?<!with the )\b(?:new|next|incoming|old|previous|last|former) )\b(?:tenant|resident|guest|occupant|owner|(?:homeowner|buyer|purchaser|exhibitor)(?= is| \(| mr| ms)|client|customer|caller|contact is|reporter|requester|requestor)(?: is| name| (?:in|at|of|@) [^,(]{1,30}(?=[,(]))?|^\(?from)[ ,(]{1,2}${REST}`;
/** "Luis says the tenant …": the speaker passes on someone else's report. */
export const RELAYED_REPORT = compilePattern`^ (?:that )?(?:the|a|his|her|their|our) (?:tenant|resident|guest|occupant|client|customer)\b(?! ${ROOM_NOUN}| bath| room)`;
/** "… in 4B called" */
export const BEFORE_REPORTING_VERB = compilePattern`(?:${ORIGIN}|,(?= reports))?(?: (?:has|just|also))? (?:${REPORTING_VERB}|(?:${RAISED_VERB}|${RECORDED_VERB}) (?:a|an|this|it|request|ticket))\b`;
/** "This is …" */
export const INTRODUCTION = compilePattern`\b(?:this is|it['’]?s|it is|i['’]?m|i am)(?:,? u[hm],?)? ${REST}`;
/** "My name is …" */
export const STATED_NAME = compilePattern`\b(?:name(?: is|['’]?s)|my name(?! is\b)) ${REST}`;
/** "… in 2B has" */
export const AFTER_OCCUPANT = compilePattern`(?:,? (?:in|from|at|of) (?:${UNIT_MENTION}|${DEPARTMENT})| ?\(${UNIT_MENTION}\)),? (?:has|needs|is having|can['’]?t)\b`;
/** What follows the name in "it's Carla from 14" */
export const AFTER_INTRODUCTION =
  /^(?: ?[,.!(–—-]|$| (?:in|from|at|here|with|over|up|down|again|calling|i|my|the|and|unit|apt|flat)\b)/i;
/** "Marcus here" */
export const OPENING_NAME = compilePattern`^(?:${GREETING}(?: \w{2,20},)?\W{1,3})?(?<value>[^\d,]{2,40}?)(?: here\b| calling\b| speaking\b|,? (?:in|from) ${UNIT_MENTION}| ?\(${UNIT_MENTION}\))`;
/** "Thanks, Derek", "- Ben" */
export const CLOSING_NAME = compilePattern`(?:\b${SIGN_OFF}[ ,.!-]{1,4}|(?:^|[ .!?])[-–—~]{1,2} ?|\d{3}[ -]\d{4},? )(?=(?<value>.{2,60})$)`;
/** What follows a name after a sign-off: nothing, a role or a unit */
export const AFTER_CLOSING_NAME = compilePattern`^(?:\W{0,4}$| x+$| (?:at|from) \w+(?: \w+)?\W?$| ?[,(/|–—-]| (?:in |from )?${UNIT_MENTION})`;
/** What follows a name with no sign-off: nothing, a unit or a phone number */
export const AFTER_BARE_NAME = compilePattern`^(?:[.! ]{0,3}$| x+$|[ ,(–—-]{1,3}(?:${UNIT_MENTION}|[\d(]|(?:\w+ )?(?:${ROLE}|${DEPARTMENT})\W{0,2}$))`;
/** "Flat 9, …" */
export const BARE_NAME = compilePattern`^(?:${UNIT_MENTION}[ ,–—-]{1,3}(?! |\S+ (?:house|hall|park)\b))?(?<value>.+)`;
/** "Ask …", "send …" */
export const ASSIGNEE_PREFIX = compilePattern`\b(?:the|an?|my|our|to|with|ask|tell|send|meet|call) $`;
/** "The tenant, …" */
export const ROLE_PREFIX = compilePattern`^["'“]?(?:(?:the |our )?${ROLE}\b[ ,:(–—-]*)?`;
/** "no-reply@…" */
export const SYSTEM_ADDRESS = compilePattern`\b(?:${ORGANIZATION}|info|maintenance|repairs|tickets|workorders) ?@`;
