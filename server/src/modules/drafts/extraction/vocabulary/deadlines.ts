import { buildAlternation } from './terms';

export const MONTH =
  buildAlternation(`jan(?:uary)?, feb(?:ruary)?, mar(?:ch)?, apr(?:il)?, may, june?,
  july?, aug(?:ust)?, sep(?:t|tember)?, oct(?:ober)?, nov(?:ember)?, dec(?:ember)?`);

export const WEEKDAY =
  buildAlternation(`mon(?:day)?, tue(?:s|sday)?, wed(?:s|nesday)?,
  thu(?:r|rs|rsday)?, fri(?:day)?, sat(?:urday)?, sun(?:day)?`);

export const numberWords =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty'.split(
    ' ',
  );

/** Directly before a date, makes it a deadline. */
export const DEADLINE_CUE =
  buildAlternation(`by, before, b4, due(?: date| by| on| for)?, deadline,
  not? later than, nlt, sla, prior to, ahead of, in time for, target(?: date| completion)?,
  (?:you|we|they) have (?:until|till), (?:gave|given|gives?) (?:us|me|you) (?:until|till),
  (?:needed|required|ready|promised|done|fixed|finished|sorted) (?:for|on),
  make (?:it|that), (?:moved?|moving|push(?:ed|ing)?|extended|changed|postponed|brought forward)(?: this| it)?(?: back| up)?(?: from \\S+(?: \\S+)?)? to`);

/** Earlier in a clause, makes a plain "today" or "on Friday" a deadline. */
export const REQUEST_CUE =
  buildAlternation(`please, pls, plz, needs?, needed, must, has to, have to,
  (?:can|could|would|will) (?:you|u|someone|somebody|anyone|we|it|this|maintenance), fix, send, asap,
  urgent, urgently, any chance, wants?, (?:correct|do|sort|finish) (?:it|this)`);

/** In the same clause, shows that the date belongs to something other than the work. */
export const UNRELATED_DATE_CUE =
  buildAlternation(`rent, invoice, payment, pay, (?:the|my|our|your|gas|water|electric) bill, bill (?:is|was|due), balance,
  deposit, lease (?:is|ends), (?:renewal|application|paperwork|fee) (?:is|was), warranty, normally, usually, typically, aim to, (?:best|use|used|sell|freeze|enjoy)(?= $), baby, reply, respond, rsvp, delete, get back to you, i(?:['’]?ll| will) (?:bring|drop|sign|return|move out), since,
  started, began, noticed, happened, worked, was (?:fine|working|ok|due|done|[a-z]+ed(?= $)), originally, (?:was|were) (?:told|promised|supposed|meant), should have, said (?:he|she|they|you)(?:['’]d| would), stopped by,
  came by, dropped by, (?<!must |to )(?:be|am|m|are|re) (?:back|home|away|out|in|around|available|at work),
  (?:not|never|[a-z]+n['’]?t) (?:come|enter|call|knock|arrive|start), not(?= before)`);
