import { NUMBERED_ROOM_WORD, UNIT_WORD } from './locations';
import { RAISED_VERB, RECORDED_VERB } from './people';

export type LabelKind =
  | 'title'
  /** May hold the problem, a reference number or a generic heading. */
  | 'subject'
  | 'description'
  | 'category'
  | 'unit'
  | 'room'
  /** May hold a unit, a room, both or neither. */
  | 'location'
  | 'address'
  | 'reporter'
  /** The occupant or customer: the reporter unless another is named. */
  | 'occupant'
  /** Whoever entered the ticket, possibly for someone else. */
  | 'author'
  | 'sender'
  | 'givenName'
  | 'surname'
  | 'dueDate'
  /** A label whose value belongs in no draft field. */
  | 'other';

/** A label is any number of `prefixes`, one of `heads`, then any number of `suffixes`. */
interface LabelRule {
  kind: LabelKind;
  prefixes?: string;
  heads: string;
  suffixes?: string;
}

const WORK = `issue, problem, fault, defect, snag, deficiency, complaint, concern, task, job, work,
  works, repair, repairs, request, service, maintenance, ticket, order, wo, case, incident, item, punch`;
const NUMBER = 'no, num, number, nr, id, ref, reference, code';

/** The first rule that matches decides. */
export const labelRules: LabelRule[] = [
  {
    kind: 'dueDate',
    prefixes: `${WORK}, date, target, required, requested, expected, estimated, planned, desired,
      preferred, must, be, to, resolution, completion, sla, new, next, revised, final, setup, fix, est, sched, scheduled, action`,
    heads: `due, deadline, target, sla, no later than, not later than, completion, cutoff, (?<!(?:works?|repairs?|service|maintenance|action|setup|fix|item) )(?:needed|wanted|required),
      promised, timeframe, time limit,
      required (?:on|for), sla (?:breach|expires|expiry),
      (?:complete|finish|fix|resolve|repair|rectify|remedy|correct|close|do|need|needed|required|ready|done|wanted|deliver|install|action|comply|abate|cure|set|set up|setup|close out|promised|expected|remediate|perform|in place|latest) (?:by|before|no later than|within),
      be (?:completed|finished|fixed|resolved|repaired|rectified|corrected) (?:by|before),
      (?:date|when) (?:needed|required|wanted|promised), by when, when (?:do you|would you) (?:need|want|like) (?:it|this)(?: done| fixed)?,
      (?:required|finish|promise|rectification|correction|expected|goal|latest|closeout|cure|ready|comp|compliance|drop dead) date, (?:target|expected|required|planned) (?:resolution|finish|fix|close)`,
    suffixes: 'date, by, on, at, target, time, and, for, completion, is',
  },
  {
    kind: 'reporter',
    prefixes: `${WORK}, name, of, first`,
    heads: `${RAISED_VERB} by, reporter, requester, requestor, originator, submitter, complainant,
      caller, claimant, enquirer, [a-z]+ reporting, who told us, initiator, informant, notifier, who called, who asked, observer, (?:requesting|reporting) (?:party|person),
      (?:request|report|complaint) by, person (?:reporting|calling), person (?:completing|making|filing) (?:the |this )?(?:report|request|form), rptd, who reported(?: it)?, on behalf of, request from, (?:requested|logged|raised|opened|submitted|reported|created) for`,
    suffixes: 'name, s, details, contact',
  },
  {
    kind: 'author',
    prefixes: WORK,
    heads: `${RECORDED_VERB} by, author, creator, inspector`,
  },
  {
    kind: 'sender',
    prefixes: 'message, voicemail, call, text',
    heads: 'from, sender',
  },
  {
    kind: 'givenName',
    prefixes: 'your, tenant, resident',
    heads: '(?:first|given) name, forename',
  },
  {
    kind: 'surname',
    prefixes: 'your, tenant, resident',
    heads: '(?:last|family) name, surname',
  },
  {
    kind: 'occupant',
    prefixes: 'primary, main, site, on, name, of, current, lead, event',
    heads: `tenant, resident, guest, occupant, occupier, renter, lessee, leaseholder, homeowner,
      customer, client, contact, student, employee, purchaser, buyer, organizer, organiser, planner, point of contact, poc,
      applicant, host, exhibitor, patron, unit owner, (?:end|affected) user, (?:staff )?member,
      (?:your |full )?name`,
    suffixes: 'name, s, full, person, contact',
  },
  {
    kind: 'unit',
    prefixes:
      'building, bldg, block, property, rental, tenant, resident, your, apt, apartment, unit, suite, flat, house, room, address, and, or, affected, location, dwelling, office, booth',
    heads: `${UNIT_WORD}, (?:guest|hotel) ${NUMBERED_ROOM_WORD}, guestroom, (?:which|what) ${UNIT_WORD}(?: do you live in| are you in)?, premises, quarters, residence, home, house, rental, accommodation, berth, stateroom, dorm, (?:site|office) (?:no|number), door (?:no|number)`,
    suffixes: `${NUMBER}, name, room, space, area, location, house, or`,
  },
  {
    kind: 'room',
    prefixes: `${WORK}, affected, function, event, which, area, location, or`,
    heads: 'room, rm, space',
    suffixes: `${NUMBER}, name, affected, area, space, location, or, s`,
  },
  {
    kind: 'location',
    prefixes: `${WORK}, affected, exact, specific, sub, floor, area, location`,
    heads:
      'location, loc, area, zone, where, place, position, venue, section, spot, part of (?:the )?(?:home|property|building)',
    suffixes: `${WORK}, of, in, is, it, the, unit, home, property, affected, details`,
  },
  {
    kind: 'address',
    prefixes: `${WORK}, property, site, street, tenant, unit, rental`,
    heads:
      'address, property, site, building, bldg, block, community, development, listing',
    suffixes: 'name',
  },
  {
    kind: 'category',
    prefixes: `${WORK}, sub`,
    heads:
      'category, subcategory, trade, type, discipline, craft, asset, equipment, system',
    suffixes: `${WORK}, of`,
  },
  {
    kind: 'title',
    prefixes: `${WORK}, reported, nature, of, the, brief, main`,
    heads: `title, prob, summary, headline, issue, problem, fault, defect, snag, deficiency, complaint,
      concern, trouble, hazard, violation, what happened, nature of (?:the )?(?:request|work|repair), task, to do, todo, (?:short|brief) desc(?:ription)?, what(?: is| s)? wrong, what (?:is|s|seems to be) the (?:issue|problem),
      what needs (?:doing|fixing|attention), (?:work|works|repair|repairs|service) (?:requested|required|needed),
      work to be (?:done|performed)`,
    suffixes: 'name, reported, found, summary, title, s',
  },
  {
    kind: 'subject',
    prefixes: `${WORK}, new`,
    heads:
      'subject, subj, re, regarding, topic, matter, activity, request, job, work, order, wo, ticket, item, case, repair, what',
    suffixes: 'name',
  },
  {
    kind: 'description',
    prefixes: `${WORK}, full, long, detailed, additional, more, further, tenant, resident, guest,
      corrective, remedial, required, please, voicemail, setup`,
    heads: `description, desc, describe, details, detail, notes, note, comments, comment, remarks,
      message, body, text, observation, observations, finding, findings, scope, action, symptom,
      symptoms, transcript, transcription, requirements, reason, condition`,
    suffixes: `${WORK}, of, the, for, required, needed, call`,
  },
  {
    kind: 'other',
    prefixes: `${WORK}, date, time, last, tenant, resident, contact, home, cell, mobile, reply, start,
      end, event, project, preferred, estimated, total, special, entry, access, parts, next, emergency, first`,
    heads: `${NUMBER}, assigned, assignee, assign, allocated, handled, performed, technician, tech, engineer, vendor,
      contractor, subcontractor, sub, supplier, operative, crew, team, owner, manager, supervisor,
      responsible, landlord, agent, company, department, dept, ball in court, watchers, status, state,
      priority, urgency, severity, date, time, created, opened, logged, raised, reported, requested,
      submitted, received, entered, issued, updated, modified, printed, closed, completed, resolved,
      approved, authorized, authorised, verified, checked, signed, signature, taken, scheduled,
      appointment, inspection, inspected, sent, to, cc, bcc, phone, tel, telephone, mobile, cell, fax,
      email, e mail, callback, duration, lease, rent, balance, amount, cost, estimate, budget, invoice,
      payment, warranty, sprint, event, project, floor, level, model, serial, parts,
      materials, labor, labour, hours, quantity, qty, permission, access, instructions, availability,
      pets, attachments, photos, tags, labels, source, channel, filters, arrival, departure,
      (?:check|move) (?:in|out), checkout, po, response, respond, attend, visit, members, resource, dispatcher, worker, pm, actual completion, business unit, who, reservation`,
    suffixes: `${NUMBER}, to, by, on, at, for, date, time, name, due, ends, end, start, used, enter,
      party, contact, phone, address, contractor, via`,
  },
];

/** Values that mean "left blank". */
export const PLACEHOLDERS = `n/?a, none, nil, null, tbd, tbc, tba, unknown, unassigned, anonymous,
  not (?:set|given|provided|specified|applicable|available|known|stated|assigned|sure), unspecified,
  no (?:due )?date, (?:please )?(?:select|choose|search)(?: an?| one)?(?: [a-z]+)?, mm/dd/yyyy, optional, vacant, blank, empty, other, general, various, multiple, all, see below`;
