import { ACTION_TERMS } from './requestWords';
import { GREETING } from './people';
import { buildAlternation, compilePattern } from './terms';

const ASIDE_CUE =
  buildAlternation(`^not the, never (?:showed|came|turned up), no[ -]show, said (?:he|she|they)(?:['’]d| would),
  (?:plumber|electrician|painter|locksmith|exterminator|roofer|inspector|contractor|cleaner|tech|engineer)s? (?:(?:is|are) (?:coming|due)|will come|comes?|came|fixed|repaired|finished|starts?|arrives?),
  (?:leave|left) the key, key is (?:under|with|at), needs? access, ^delivery of, (?:is|are) (?:booked|scheduled|forecast|planned),
  will be (?:off|shut off|closed|here|there|on site|home|away|out), can['’]?t (?:start|begin) until, (?:is|are|went) (?:fine|ok|okay|well|perfect)(?: now)?[.!]*$,
  ^(?:i|we)(?:['’]ve| have)?(?: already)? (?:tried|mopped|cleaned|wiped|unplugged|plunged|reset|checked|changed|turned|shut),
  (?:looks?|works?) great, (?:was|were) (?:done|completed|finished), you (?:handle|deal with), not (?:urgent|an emergency)[.!]*$, no (?:rush|hurry)[.!]*$`);

const NOT_AN_OBJECT =
  buildAlternation(`it, this, that, them, one, some(?= (?:to|by|up|over|please|asap)[a-z]*), me, us, you, him, her, someone, somebody, by, before, asap, today,
  tomorrow, please, pls, when, if, as, is, within, in, on, no, to, back, requests?, form, required, needed, help,
  an? (?:new one|tech|technician|plumber|electrician|engineer)`);

const ACTION = String.raw`(?!need|must|send)(?:${buildAlternation(ACTION_TERMS)}|get|have|add|put(?! out))`;
const IN_ORDER =
  '(?:is|are|was|looks?|works?) (?:great|fine|ok|okay|good|perfect|lovely|done|fixed)(?: now)?';

export const NO_FAULT = compilePattern`\b${IN_ORDER}\W?$`;
export const PLEASANTRY = compilePattern`^(?:${GREETING}[^,]{0,20}, )?(?:thanks|thank you|sorry|apologies|(?:i )?hope)\b(?!.*(?:\bbut\b|[,;]))`;
/** "The new fridge is great but …" */
export const PRAISE = compilePattern`(?:[\w'’-]{1,20} ){1,5}${IN_ORDER},? but(?= (?:the|my|our|there))`;
/** About a visit, access, a schedule or finished work, and not about the problem. */
export const ASIDE = compilePattern`\b${ASIDE_CUE}(?![a-z])(?!.{0,200}\b(?:but(?! never)|so|please|pls|needs?)\b)|[,-] (?:done|fixed|completed)\W{0,2}$`;
/** An action on a named object, which the vocabulary may lack: "Post notices". */
export const INSTRUCTION = compilePattern`^(?:(?:(?:please|pls|(?:can|could) (?:you|someone|we)) ){0,2}${ACTION}|(?:we|i) need) (?!${NOT_AN_OBJECT}\b)\w`;
/** Refers to an object that was named earlier: "Fix it", "It is still cold". */
export const PRONOUN_ONLY =
  /^(?:it|they)(?:['’](?:s|re))? |^(?:(?:please|pls) )?\w+ (?:it|them)\b|\b(?:like|wants?|needs?|get|have) it\b/i;

/** A title that is empty, or that needs the date which followed it. */
export const INCOMPLETE_TITLE = compilePattern`^$|\([^)]*$|\b(?:is|was|are|be|at|of|to|or|and|the|from|after|until|till|through|around|starting|expires|expiring|ends|starts|eta|w/c|[a-z]{2,20}ed)$`;
