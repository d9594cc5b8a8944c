import { classifyRequestWord } from '../fields/requestTerms';
import { genericHeadingWords } from './boilerplate';
import { functionWords, isDerivedWord, isEnglishWord } from './english';
import * as locations from './locations';
import * as people from './people';
import { compilePattern } from './terms';

/** The first class that matches decides. */
const classPatterns = Object.entries({
  unit: locations.UNIT_WORD,
  numberedRoom: locations.NUMBERED_ROOM_WORD,
  room: locations.ROOM_NOUN,
  ambiguousRoom: locations.AMBIGUOUS_ROOM_NOUN,
  role: people.ROLE,
  raised: people.RAISED_VERB,
  reporting: people.REPORTING_VERB,
  recorded: people.RECORDED_VERB,
  greeting: people.GREETING,
  signOff: people.SIGN_OFF,
  organization: people.ORGANIZATION,
  measure: locations.MEASURE_WORD,
  street: locations.STREET_WORD,
  property: locations.PROPERTY_NAME_WORD,
}).map(([name, words]) => ({ name, pattern: compilePattern`^${words}$` }));

function classifyUnlistedWord(word: string): string {
  if (people.ambiguousGivenNames.has(word)) {
    return 'givenName';
  }
  if (people.ambiguousSurnames.has(word)) {
    return 'surname';
  }
  if (genericHeadingWords.has(word)) {
    return 'heading';
  }
  if (isEnglishWord(word) || isDerivedWord(word)) {
    return /(?:ing|ed|ly|s)$/.exec(word)?.[0] ?? 'word';
  }
  return 'name';
}

/** A class lets what was learned about one word apply to others. A function word is its own class. */
export function classifyWord(word: string): string {
  if (functionWords.has(word)) {
    return word;
  }
  const name = people.honorifics.has(word)
    ? 'honorific'
    : classPatterns.find(({ pattern }) => pattern.test(word))?.name;
  return `<${name ?? classifyRequestWord(word) ?? classifyUnlistedWord(word)}>`;
}
