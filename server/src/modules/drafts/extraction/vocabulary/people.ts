import { buildAlternation, parseTerms } from './terms';

/** Given names that are also ordinary words. Any word outside the dictionary may be a name too. */
export const ambiguousGivenNames = new Set(
  parseTerms(`abbey, amber, angel, april, art, ash, aspen, august, aurora, autumn, basil, bill,
    blaze, blessing, bob, bonnie, brandy, brook, buck, bud, candy, carol, chad, chance, charity, chase, cherry,
    chip, christian, chuck, clay, cliff, comfort, coral, crystal, curt, daisy, dale, dawn, dean, destiny,
    dick, dolly, don, dot, drew, duke, dusty, earl, ebony, eve, faith, felicity, fern, flora, frank, gale,
    gene, ginger, glen, grace, grant, gus, guy, hale, hank, harmony, harry, hazel, heath, heather,
    herb, holly, hope, hunter, iris, ivy, jack, jade, jay, jewel, jimmy, john, josh, joy, june, ken,
    kit, lance, laurel, lee, lily, maria, marina, mark, marshal, martin, mason, matt, max, may,
    melody, mercy, mike, miles, misty, nick, norm, olive, opal, pat, patience, patty, pearl, peg,
    penny, peter, pierce, piper, poppy, precious, prince, prudence, randy, ray, reed, rich, river, rob, robin,
    rocky, rod, roman, rose, rosemary, ruby, rusty, sage, sally, sandy, scarlet, sherry, sierra, sky,
    sonny, spike, sterling, sue, summer, sunny, tab, temperance, terry, tom, trace, van, victor, viola, violet,
    wade, ward, warren, will, willow, wren`),
);

export const ambiguousSurnames = new Set(
  parseTerms(`archer, baker, ball, banks, barber, bell, berry, best, bird, bishop, black, bond,
    booth, branch, brewer, bridges, brooks, brown, burns, bush, butler, carpenter, castle, church,
    cook, cooper, crane, cross, crow, day, drake, farmer, field, fields, finch, fisher, flood, flowers,
    ford, forest, foster, fox, frost, gates, gill, glass, gold, golden, graves, gray, green, grey, hall,
    hardy, hill, hood, house, hunt, key, keys, king, knight, lake, lamb, lane, law, little, lock,
    long, love, marsh, meadows, miller, mills, moon, moss, ng, noble, north, page, park, parks, pike,
    pool, pope, porter, potter, power, powers, price, rice, rivers, sharp, shepherd, short, silver,
    singer, small, smith, snow, sparks, stern, stone, storm, strong, summers, sun, swan, swift, tan,
    walker, wall, walls, waters, watts, weaver, weeks, wells, west, white, winter, winters, wise,
    wolf, wood, woods, wright, young`),
);

export const nameParticles = new Set(
  parseTerms(
    'al, bin, da, de, del, della, den, der, di, dos, du, el, la, le, st, van, von',
  ),
);

export const honorifics = new Set(
  parseTerms(
    'mr, mrs, ms, miss, mx, dr, prof, rev, coach, rabbi, pastor, fr, sgt, capt',
  ),
);

export const ROLE =
  buildAlternation(`tenants?, residents?, guests?, occupant, occupier, renter,
  lessee, leaseholder, owner, homeowner, landlord, client, customer, caller, neighbou?r, staff,
  manager, supervisor, superintendent, inspector, foreman, planner, organi[sz]er, exhibitor,
  housekeeper, cleaner, caretaker, chef, student, buyer, purchaser, architect, coordinator,
  security, housekeeping, reception, front desk`);

export const DEPARTMENT =
  buildAlternation(`accounting, accounts, finance, payroll, hr, it, legal, marketing, sales, operations, ops,
  leasing, catering, banquets, engineering, facilities, admin, concierge`);

/** Marks a sender or heading as a company, a department or a system. */
export const ORGANIZATION =
  buildAlternation(`inc, llc, llp, ltd, plc, corp, co(?! alarm| detector| monitor), company, group,
  management, properties, property, realty, lettings, estates, homes, housing, apartments, residences,
  hotel, resort, inn, events, services, solutions, construction, contractors, builders, dental, clinic, medical, capital, partners, associates,
  consulting, studios, bakery, florists, pharmacy, logistics, holdings,  team,
  support, portal, system, notifications?, alerts?, bot, automated, automation, help ?desk,
  no-?reply, do-?not-?reply, mailer, online, web, website, app, api, scheduler, sensor, form`);

export const REPORTING_VERB =
  buildAlternation(`called, rang, phoned, texted, e-?mailed, messaged,
  wrote, writes, reports, reported, is reporting, says, said, states, stated, advises, advised,
  complained, complains, is complaining, mentioned, noticed, spotted, found, flagged, asked, asks,
  is asking, requests, requested, is requesting, would like, wants, stopped by, came by, came in,
  told (?:me|us), tells (?:me|us), let (?:me|us) know, left a (?:message|voicemail|note)`);

export const RAISED_VERB =
  buildAlternation(`reported, requested, raised, submitted, called in,
  phoned in, sent in, filed, flagged, noted, found, identified, observed, spotted, seen, discovered,
  asked, noticed, originated, initiated, lodged, notified, reopened, req['’]?d, req, rptd`);

export const RECORDED_VERB =
  buildAlternation(`created, logged, opened, entered, added, posted,
  issued, written, recorded, inspected, ordered, sent, prepared, placed, booked, filled (?:in|out)`);

export const GREETING =
  buildAlternation(`hi there, hi, hiya, hello, hey there, hey, yo, dear,
  good (?:morning|afternoon|evening), morning, afternoon, greetings`);

export const SIGN_OFF =
  buildAlternation(`thanks(?: again| so much| a lot| in advance)?,
  thank you(?: so much| very much| in advance)?, many thanks, thx, tks, ty, ta, cheers, best,
  (?:thanks (?:and|&) |kind |kindest |best |warm )?regards, rgds, best wishes, all the best, warmly,
  (?:yours )?sincerely, yours(?: faithfully| truly)?, respectfully, much appreciated, take care,
  with thanks, signed, gracias, merci, danke, saludos`);
