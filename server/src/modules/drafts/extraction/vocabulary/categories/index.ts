import type { TaskCategory } from '@siteroll/core/tasks/categories';
import { appliance } from './appliance';
import { cleaning } from './cleaning';
import { electrical } from './electrical';
import { grounds } from './grounds';
import { hvac } from './hvac';
import { locks } from './locks';
import { other } from './other';
import { painting } from './painting';
import { pest } from './pest';
import { plumbing } from './plumbing';
import { repair } from './repair';
import { safety } from './safety';
import { setup } from './setup';
import { supplies } from './supplies';

/** Terms are matched by their stems, and the longest term wins: "toilet paper" is not "toilet". */
interface CategoryTerms {
  /** Decides the category whatever object it applies to: "clean the oven" is cleaning. */
  decisive: string;
  /** Objects and faults of this trade. */
  typical: string;
  /** Counts when nothing more specific is named. */
  weak: string;
}

export const termsByCategory: Record<TaskCategory, CategoryTerms> = {
  plumbing,
  electrical,
  hvac,
  appliance,
  cleaning,
  pest,
  repair,
  painting,
  locks,
  grounds,
  safety,
  supplies,
  setup,
  other,
};

/** Phrases whose words would otherwise be taken for category terms. */
export const NEUTRAL_TERMS = `work order, service order, event order, purchase order, job order, change order, repair order,
  maintenance order, out of order, in order, job sheet, ground floor, first floor, second floor,
  third floor, top floor, front desk, help desk, tap to, tap here, my place, key back, key with,
  key at, key is at, key is with, get key, leave the key, key contact, wet paint, wire brush,
  like an oven, like a sauna, red light, warning light, green light, amber light, orange light,
  blue light, indicator light, status light, in light of, shed some light, come to light,
  came to light, natural light, light rain, light traffic, light duty, light lunch,
  traffic light, heads up, key person, key point, key date, key issue, key thing, key account,
  key worker, key takeaway, key question, low key, on the fence, coat room, boiler plate,
  in the pipeline, pipe dream, let that sink, tap into, tap the link, touch base, keep in touch,
  ice breaker, break the ice, deal breaker, circuit training, switch shifts, retail outlet,
  media outlet, power of attorney, power user, pull the plug, wire transfer, wire the money,
  cold call, cold feet, have a cold, warm regards, warm welcome, warm wishes, hot desk,
  hot topic, price range, date range, wide range, range of, at your disposal, hiring freeze,
  clean slate, clean record, clean copy, dust settles, junk mail, junk folder, trash folder,
  mouse pad, computer mouse, wireless mouse, rat race, software bug, stomach bug, bug you,
  early bird, nest egg, off the bat, snail mail, rabbit hole, can of worms, time flies,
  time window, delivery window, arrival window, hour window, appointment window, browser window,
  blind copy, blind spot, next door, door to door, time frame, fourth floor, fifth floor,
  sixth floor, floor manager, floor plan, next step, step by step, keep track, fast track,
  handle this, handle it, hands on deck, slide deck, from scratch, paint a picture, prime time,
  amazon prime, prime location, the safe side, branch office, branch manager, local branch,
  in the weeds, grass roots, snowed under, ring fence, fire away, false alarm, hazard a guess,
  move the needle, buy time, buy in, order number, court order, take stock, blanket approval,
  balance sheet, cover sheet, at this stage, early stage, next stage, final stage, on the table,
  keynote speaker, boiler room, furnace room, electrical room, trash room, bin store,
  linen closet, linen cupboard, plant room, pump room, shower room, elevator lobby, lift lobby,
  pool house, garden level, garden view, safe travels`;

/** As the whole value of a category field, these decide. "Repair" and "Other" are often a form's default. */
export const namesByCategory: Partial<Record<TaskCategory, string>> = {
  plumbing: 'plumbing, plumber',
  electrical: 'electrical, electrics, electrician',
  hvac: 'hvac, heating, air conditioning',
  appliance: 'appliance, appliances',
  cleaning: 'cleaning, janitorial',
  pest: 'pest, pests, pest control',
  painting: 'painting, paint, painter',
  locks: 'locks, locksmith, locks and keys',
  grounds: 'grounds, landscaping',
  safety: 'safety, fire safety, life safety',
  supplies: 'supplies',
  setup: 'setup, set up, event setup',
};
