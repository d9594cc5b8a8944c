import actions from './actions.json';
import animals from './animals.json';
import cleaning from './cleaning.json';
import climate from './climate.json';
import compliance from './compliance.json';
import construction from './construction.json';
import electrical from './electrical.json';
import equipment from './equipment.json';
import events from './events.json';
import finishes from './finishes.json';
import general from './general.json';
import grounds from './grounds.json';
import hospitality from './hospitality.json';
import household from './household.json';
import incidents from './incidents.json';
import money from './money.json';
import people from './people.json';
import plumbing from './plumbing.json';
import projects from './projects.json';
import qualities from './qualities.json';
import safety from './safety.json';
import spaces from './spaces.json';
import structure from './structure.json';
import tenancy from './tenancy.json';

/**
 * One concept a line: terms that may replace one another, then after a colon the terms that a record
 * about it may contain instead. Regular inflections need no entry, because terms are stemmed.
 */
export const thesaurusLines: string[] = [
  actions,
  animals,
  cleaning,
  climate,
  compliance,
  construction,
  electrical,
  equipment,
  events,
  finishes,
  general,
  grounds,
  hospitality,
  household,
  incidents,
  money,
  people,
  plumbing,
  projects,
  qualities,
  safety,
  spaces,
  structure,
  tenancy,
].flat();
