import type { TaskCategory } from '@siteroll/core/tasks/categories';

/** Terms are matched by their stems, and the longest term wins: "toilet paper" is not "toilet". */
interface CategoryTerms {
  /** Decides the category whatever object it applies to: "clean the oven" is cleaning. */
  decisive: string;
  /** Objects and faults of this trade. */
  typical: string;
  /** Counts when nothing more specific is named. */
  weak: string;
}

export const termsByCategory: Record<
  Exclude<TaskCategory, 'other'>,
  CategoryTerms
> = {
  plumbing: {
    decisive:
      'plumbing, plumber, water heater, hot water, water pressure, sewage, sewer, burst pipe',
    typical: `toilet, loo, urinal, bidet, cistern, flush, flapper, sink, basin, washbasin, faucet, tap,
      spigot, hose bib, shower, showerhead, tub, bathtub, drain, drainage, plughole, pipe, pipework, p trap,
      u bend, sump, sump pump, septic, stopcock, shutoff valve, water main, water line, supply line,
      water softener, water meter, water tank, no water, immersion, clog, unclog, unblock, backflow,
      water leak, drinking fountain, water fountain, grease trap, mixer, diverter, lavatory, commode, wc, aerator, ballcock, waste pipe, hot tub, jacuzzi, angle stop, plunger, plunge, gully, water pump, cold water, brown water, water stain`,
    weak: 'leak, leaky, drip, flood, water, valve, overflow, puddle, bath, pump, backing up, backed up',
  },
  electrical: {
    decisive: 'electrical, electrician, electrics, rewire, wiring',
    typical: `outlet, socket, receptacle, gfci, gfi, rcd, breaker, fuse, fuse box, consumer unit,
      circuit, switch, dimmer, light, light fixture, light fitting, lamp, downlight, spotlight,
      floodlight, sconce, lantern, chandelier, pendant, ballast, bulb, lightbulb, ceiling fan, no power, power out,
      power cut, power outage, lost power, electricity, spark, flicker, wire, junction box, conduit,
      doorbell, intercom, buzzer, entry phone, generator, ev charger, cover plate, faceplate, no lights, tube light, pull cord, isolator, extension lead, extension cord, power strip, power drop, wifi, wi fi, ethernet, motion sensor, hdmi, aerial, timer`,
    weak: 'power, plug, cable, electric, voltage, fan, panel, sensor',
  },
  hvac: {
    decisive:
      'hvac, air conditioning, air conditioner, air con, aircon, no heat, central heating',
    typical: `ac, a c, furnace, boiler, radiator, thermostat, heater, heat pump, mini split, ptac, ahu,
      rtu, rooftop unit, short cycling, vav, fcu, air handler, air handling, fan coil, condenser, condensate, compressor, chiller,
      cooling tower, duct, ductwork, vent, ventilation, diffuser, damper, air filter, extractor,
      extractor fan, exhaust fan, refrigerant, freon, baseboard heater, warm air, cold air, airflow, hot air, cool air, heat not, heat is, heat isnt, heat wont, trv, flue, humidifier, mvhr, window unit, bathroom fan, bath fan`,
    weak: 'heat, cooling, cold, too hot, too warm, freezing, filter, temperature, degrees, stuffy, pilot light',
  },
  appliance: {
    decisive: `appliance, fridge, refrigerator, freezer, dishwasher, washing machine, dryer, oven,
      microwave, ice maker, icemaker, ice machine, garbage disposal`,
    typical: `washer, stove, stovetop, cooktop, cooker, hob, range, burner, range hood, cooker hood,
      disposal, kettle, toaster, coffee machine, coffee maker, espresso machine, minibar, tv,
      television, hairdryer, fryer, cooler, dehumidifier, treadmill, vending machine, grill, griddle, steamer, warmer, glasswasher, garburator, waste disposal, water dispenser, hood`,
    weak: 'spin, defrost, iron',
  },
  cleaning: {
    decisive: `clean, cleanup, mop, vacuum, hoover, scrub, sanitize, sanitise, disinfect, shampoo carpet,
      pressure wash, power wash, jet wash, janitorial, degrease, wipe, spill, spilt, haul away, fly tipping`,
    typical: `dirty, filthy, grime, vomit, threw up, puke, cleaners, pine needle, urine, trash, garbage, rubbish, litter,
      dumpster, recycling, bin, junk, graffiti, mold, mould, moldy, mouldy, mildew, sweep, swept, dust, dusty,
      tidy, mess, cobweb, soiled, limescale, shampoo, need washing, wash window, window washed, coffee stain, wine stain, old mattress, dog waste, dog poop, feces, cigarette butt, broken glass, bulky waste`,
    weak: 'stain, smell, odor, odour, debris, sticky, grease, wash, polish, dumped, waste, all over',
  },
  pest: {
    decisive: `pest, exterminator, infestation, infested, fumigate, mouse, mice, rat, rodent, roach,
      cockroach, ant, termite, bed bug, bedbug, flea, wasp, hornet, bee, beehive, silverfish, vermin,
      raccoon, squirrel, possum, skunk, pigeon, gnat, maggot, yellow jacket, scorpion, droppings, woodworm, fox, a snake, rattlesnake, weevil`,
    typical:
      'bug, insect, spider, moth, flies, bat, nest, mosquito, bird, gopher, dead animal, something died',
    weak: 'trap, bait, gnawed, chewed, snake, bites, scratching noise',
  },
  repair: {
    decisive:
      'carpentry, carpenter, joinery, joiner, handyman, glazier, painted shut',
    typical: `drywall, sheetrock, plasterboard, plaster, hinge, cabinet, cupboard, drawer, wardrobe,
      countertop, worktop, shelf, shelves, tile, grout, regrout, caulk, recaulk, sealant, reseal, silicone,
      mastic, window, pane, glazing, sash, blind, curtain, towel bar, towel rail, towel rack, mirror,
      baseboard, skirting, architrave, floorboard, laminate, subfloor, soft spot, handrail, railing, banister, shingle, roof,
      flashing, siding, soffit, fascia, chimney, brickwork, masonry, garage door, door closer, shower door,
      toilet seat, weatherstrip, weather strip, elevator, hole, crown molding, threshold, shower curtain, curtain rod, shower rod, shower screen, skylight, closet door, closet rod, sliding door, screen door, door handle, door frame, doorknob, door stop, door sweep, gap under, grab bar, chair leg, table leg, broken chair, broken table, vinyl, hardwood, stucco, render, mortar, repoint, balustrade, tread, shutter, awning, ceiling tile, paper holder, backsplash, splashback, loft hatch, mail slot, garage remote, door opener, tub cover`,
    weak: `door, wall, ceiling, floor, carpet, frame, handle, knob, screen, glass, stair, step, deck,
      gate, trim, track, lift, furniture, desk, bed, sofa, concrete, crack, broken, loose, stuck, torn,
      damage, dent, chipped, warped, wobbly, wobble, squeak, rotten, scratch, gap, sagging, knocked over, bent, snapped, ripped, came off, fell off, roofer, mailbox, letterbox`,
  },
  painting: {
    decisive:
      'paint, repaint, paintwork, redecorate, decorator, touch up, touchup',
    typical:
      'painter, primer, prime, emulsion, varnish, restain, wallpaper, scuff, second coat, fresh coat, decorate, overspray, undercoat, restripe, parking line, line marking, brush mark, roller mark, mist coat',
    weak: 'peeling, flaking, gloss, eggshell, coat',
  },
  locks: {
    decisive:
      'locksmith, rekey, re key, locked out, lockout, deadbolt, deadlock',
    typical: `lock, unlock, key, keycard, key card, fob, keypad, padlock, lockbox, card reader,
      access card, the safe, room safe, safe will, safe wont, strike plate, mortice, mortise, door entry, access control, key safe, door code, gate code, my code, access code, entry code, badge reader`,
    weak: 'latch, cylinder',
  },
  grounds: {
    decisive:
      'landscaping, landscaper, groundskeeping, gardener, mow, irrigation, prune',
    typical: `lawn, grass, hedge, tree, branch, limb, shrub, bush, weed, mulch, flower bed, flowerbed, leaf,
      snow, plow, icicle, plough, shovel, icy, de ice, grit, gutter, downspout, downpipe, fence, pothole,
      sprinkler, overgrown, ivy, moss, paver, paving, rake, planter, turf, stump, sod, hedgerow, bramble, flower, gravel, playground, ice melt, black ice, dead leaves, wet leaves, fallen leaves, pool pump, pool chemical`,
    weak: `grounds, garden, yard, leaves, ice, salt, pool, driveway, sidewalk, pavement, walkway, path,
      parking lot, car park`,
  },
  safety: {
    decisive: `safety, hazard, smoke alarm, smoke detector, carbon monoxide, co alarm, co detector,
      fire alarm, extinguisher, fire exit, fire door, fire escape, fire sprinkler, emergency exit,
      exit sign, exit light, emergency light, gas leak, smell gas, gas smell, smell of gas, smell like gas,
      gas odor, asbestos, firestop, fire stopping`,
    typical: `unsafe, dangerous, detector, first aid, defibrillator, aed, guardrail, guard rail, egress,
      evacuation, slippery, cctv, security camera, legionella, radon, scaffold, edge protection, fire blanket, fire panel, pull station, panic bar, ppe, hard hat, toe board, rebar, unguarded, eyewash,  open trench, excavation, fire lane, tied off, harness, hydrant,syringe, needle, rotten egg`,
    weak: 'fire, smoke, alarm, gas, exit',
  },
  supplies: {
    decisive: `supplies, restock, re stock, reorder, resupply, replenish, running low, low on, ran out of,
      run out of, are out of, almost out of, need more, order more, buy, purchase, stock up, out of stock`,
    typical: `order, stock, refill, toilet paper, toilet roll, loo roll, paper towel, towel, linen, pillow,
      blanket, duvet, soap, toiletries, amenities, sanitizer, detergent, trash bag, bin bag,
      bin liner, coffee pod, napkin, toner, printer paper, glove, tissue, dishwasher tablet, cleaning supplies, lanyard, name badge, wristband, stationery, bottled water, water bottle, tea bag, paper cup, bleach, more shampoo, no shampoo, extra shampoo, bathrobe, hanger, cutlery, ink, firewood, propane, charcoal`,
    weak: 'battery, extra, cup, sheet, coffee',
  },
  setup: {
    decisive:
      'set up, setup, tear down, teardown, load in, load out, derig, de rig',
    typical: `stage, podium, lectern, dance floor, banner, signage, backdrop, pipe and drape, bunting,
      centerpiece, centrepiece, tablecloth, seating, projector, microphone, mic, av, pa system, sound check,
      marquee, gazebo, tent, truss, rig, uplight, stanchion, easel, flip chart, assemble, rollaway, crib,
      cot, registration desk, buffet, theater style, theatre style, classroom style, round table, rounds of, set table, set chair, place table, trestle, place card, place setting, photo booth, coat check, red carpet, barricade, whiteboard, decoration, balloon, floral, head table, top table, cocktail table, banquet, u shape, dj, string light, fairy light, festoon`,
    weak: 'table, chair, install, mount, hang, put up, lay out, booth, speaker, barrier, erect',
  },
};

/** Phrases whose words would otherwise be taken for category terms. */
export const NEUTRAL_TERMS = `work order, service order, event order, purchase order, job order,
  change order, repair order, maintenance order, out of order, in order, job sheet, ground floor,
  first floor, second floor, third floor, top floor, front desk, help desk, tap to, tap here, my place,
  key back, key with, key at, key is at, key is with, get key, leave the key, key contact, wet paint, wire brush, like an oven, like a sauna`;

/** Says that something is wrong, whatever the trade. */
export const FAULT_TERMS = `broken, broke, crack, damage, leak, leaky, drip, clog, blocked, stuck, stick,
  jam, loose, missing, dead, fault, faulty, fail, not, wont, doesnt, isnt, arent, cant, no, stopped, keeps, out,
  off, noise, noisy, loud, rattle, buzz, hum, beep, chirp, squeak, grind, bang, flicker, spark, trip,
  smell, stain, dirty, torn, ripped, worn, bent, chipped, peeling, rust, rotten, slow, low, weak,
  overflow, flood, frozen, icy, expired, fell, fallen, hanging, wobble, wobbly, burnt, burned, blown,
  shattered, smashed, snapped, hole, damp, empty, blank, error, cold, hot, warm, running, exposed,
  overgrown, scuff, scratch, droppings, everywhere, down, spill, sagging, uneven, incomplete, mold, mould, mildew,
  problem, trouble, packed in, playing up, acting up, barely, never, quit, died, losing, stiff, leaning,
  burst, collapsed, cycling, pooling, gurgle, scrape, catches, draft, draught, freezing, busted, dark, lost, seized, slam, squeal, drag, rub, split, knocked, lifting, wet, soaked,
  hasnt, havent, wouldnt, didnt, cannot, unable, inoperable, inoperative, bad, gone, full, seep, sweating, frayed, faded, dented, swollen, missed, rotted,
  puddle, bubbling, sharp, crumbling, buckled, sparking, smoking, rusted, corroded, detached, coming from`;

/** Asks for work, whatever the trade. */
export const ACTION_TERMS = `fix, repair, replace, install, remove, clean, clear, check, inspect, test,
  service, patch, paint, repaint, touch up, seal, reseal, caulk, adjust, tighten, secure, reattach, rehang,
  refit, reset, rekey, unblock, unclog, restock, refill, order, buy, bring, deliver, send, move, haul,
  collect, trim, mow, prune, treat, change, swap, mount, hang, assemble, set up, put up, tear down,
  investigate, renew, schedule, book, need, must, has to, post, rehung, fill, lower, raise, relocate, label, cover,
  sand, oil, lubricate, drain down, take down, cut back, pick up`;
