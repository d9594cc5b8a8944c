import { buildAlternation } from './terms';

export const UNIT_WORD =
  buildAlternation(`unit, apt, apartment, appartment, flat, suite, ste, condo,
  townhouse, townhome, villa, cabin, chalet, cottage, bungalow, lodge, studio, loft, penthouse,
  maisonette, duplex, lot, plot, pitch, booth, stand, stall, shop, store, residence, kiosk, dwelling, casita, caravan`);

/** Followed by a number, this names a unit: a hotel's guest room. */
export const NUMBERED_ROOM_WORD = buildAlternation('guest ?room, room, rm');

/** Before "unit", these words make it a machine or furniture. */
export const EQUIPMENT_WORD =
  buildAlternation(`ac, a/c, hvac, air ?con, conditioning, conditioner,
  handling, condenser, condensing, compressor, rooftop, outdoor, indoor, ptac, split, cooling,
  coil, refrigeration, consumer, control, vanity, shelving, base, glazed, per`);

/** After a number, these words make it a quantity or a time. */
export const MEASURE_WORD =
  buildAlternation(`years?, yrs?, months?, weeks?, days?, nights?, hours?,
  hrs?, minutes?, mins?, seconds?, times, inch(?:es)?, feet, foot, ft, met(?:er|re)s, mm, cm, degrees,
  percent, am, pm, o['’]?clock, gallons?, lit(?:er|re)s?, amps?, volts?, watts?, people, units,
  places, spots, pieces, business, working`);

/** Before "90F", "20A" or "5G", these words make it a reading, a rating or a code. */
export const MEASUREMENT_CUE =
  buildAlternation(`at, to, on, no, or, of, x, it['’]?s, is, was, reads, reading, shows, showing, says, hit,
  only, about, around, over, under, above, below, nearly, almost, like, rated, draws, size, type, error, code, level,
  row, seat, section, phase, an?, the, not, than, and, within`);

export const STREET_WORD =
  buildAlternation(`street, st, avenue, ave, road, rd, boulevard, blvd,
  lane, ln, drive, dr, way, court, ct, place, pl, parkway, pkwy, plaza, square, highway, hwy, row,
  terrace, crescent, close, circle, gardens, broadway`);

/** Ends the name of a property or its operator, as in a letterhead. */
export const PROPERTY_NAME_WORD =
  buildAlternation(`court, commons, towers, village, gardens, plaza, manor, heights, mews, lofts, flats,
  suites, lodge, villas, townhomes, condominiums, place, square, crossing, estate, ridge, meadows, wharf, cent(?:er|re),
  club, motel, hostel, campus, living, rentals, association, hoa, partners, trust, holdings, department, authority`);

export const REFERENCE_WORD =
  buildAlternation(`order, ticket, request, req, case, job, task, item,
  issue, wo, w/o, po, sr, ref, reference, invoice, confirmation, account, model, serial, part, asset,
  tag, permit, snag, defect, punch, list, report, incident, booking, reservation, id, form, rfi, beo,
  phone, call, elevator, lift, washer, dryer, machine, pump, boiler, table, door, gate, light, pole,
  space, spot, bay, dock, building, bldg, floor, stair, key, locker, zone, maintenance, repair, bin`);

/** Names a room wherever it appears. */
export const ROOM_NOUN =
  buildAlternation(`kitchen, kitchenette, bathroom, bedroom, restroom, bdrm, bedrm, bathrm,
  washroom, cloakroom, en[- ]?suite, lounge, hallway, corridor, lobby, foyer, vestibule, atrium,
  stairwell, stairway, staircase, basement, cellar, attic, garage, pantry, closet, nursery, sunroom,
  mudroom, playroom, storeroom, stockroom, mailroom, boardroom, ballroom, classroom, showroom,
  breakroom, lunchroom, livingroom, conservatory, balcony, gym, sauna, clubhouse, auditorium,
  cafeteria, canteen, workshop, warehouse, mezzanine, entryway, breezeway, crawl ?space, scullery,
  larder, chapel, marquee, pavilion, backstage, loading (?:dock|bay), bin store, bike store,
  (?:fitness|business) cent(?:er|re), airing cupboard, (?:leasing|site|box) office,
  (?:master|primary|guest|half|hall) bath, (?:master|primary|bridal) suite,
  (?:main|banquet|exhibit|exhibition|expo|dining|entrance|great|sports|concert) hall,
  (?:dining|living|reception|laundry|storage|waiting|pool) area, (?:pool|roof) deck,
  (?:ladies|gents|men['’]?s|women['’]?s|staff|disabled) toilets`);

/** Names a room only in a location field or after "in the": "call the office" names none. */
export const AMBIGUOUS_ROOM_NOUN =
  buildAlternation(`office, hall, study, den, loft, library, landing,
  laundry, utility, reception, restaurant, bar, spa, lab, gallery, studio, salon, theat(?:er|re),
  porch, patio, terrace, wc, cafe, tent, snug, nook, orangery, diner, galley, lanai, veranda, shed, annexe?,
  concourse, dormitory, creche`);

/** May end the name of a room that is not listed: "sewing room", "breakfast area". */
export const SPACE_NOUN =
  buildAlternation(`[a-z]*room, rm, area, suite, bath, store, cupboard, toilets, deck, dock, bay, cent(?:er|re),
  stairs, entry, carport, barn, space`);

/** Forms a room's name with "room". */
export const ROOM_PURPOSE =
  buildAlternation(`living, dining, sitting, child(?:ren)?['’]?s, kid['’]?s['’]?, baby['’]?s, family, front, drawing,
  laundry, utility, storage, store, stock, supply, linen, boiler, furnace, plant, pump, machine,
  mechanical, electrical, meter, riser, sprinkler, server, comms, telecom, trash, garbage, refuse,
  bin, recycling, compactor, mail, package, parcel, bike, fitness, exercise, weight, yoga, steam,
  locker, changing, dressing, fitting, shower, wet, powder, bath, bed, rest, wash, men['’]?s,
  women['’]?s, ladies['’]?, break, staff, lunch, breakfast, tea, conference, conf, mtg, mech, elec, meeting, board, training,
  seminar, breakout, function, banquet, party, community, common, club, game, games, rec, recreation,
  play, media, tv, music, reading, study, sun, garden, mud, boot, box, spare, bonus, great, green,
  press, control, waiting, reception, exam, treatment, copy, print, coat, luggage, pool, equipment`);

/** Stands before "room" or "hall" without naming one. */
export const ROOM_NON_NAME =
  buildAlternation(`same, other, whole, entire, wrong, right, left, new, old, first, last, big, little,
  guest, hotel, vacant, occupied, single, double, twin, king, queen, adjoining, corner, city, town, residence`);

export const ROOM_MODIFIER =
  buildAlternation(`master, primary, main, guest, spare, second, third,
  2nd, 3rd, small, large, front, back, rear, upstairs, downstairs, upper, lower, north, south, east,
  west, grand, junior, communal, shared, staff, kids['’]?, men['’]?s, women['’]?s, ladies['’]?,
  en[- ]?suite, family, executive, vip, private, outdoor, roof, rooftop, service, parking,
  underground, elevator, lift, utility, linen, coat, storage, supply, janitor(?:['’]?s|ial)?,
  electrical, mechanical, walk-in, hall, catering, prep, wine, residents?['’]?`);
