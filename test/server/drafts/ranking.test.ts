import { measureTitleCoverage } from '../../../server/src/modules/drafts/extraction/fields/titleText';
import { chooseCandidate } from '../../../server/src/modules/drafts/extraction/ranking/chooseCandidate';
import { fitWeights } from '../../../training/fitWeights';

const rule = { minProbability: 0.7 };
const weights = { strong: 5, stronger: 5.5, weak: -1 };

function createCandidate(value, ...features) {
  return { value, features };
}

describe('chooseCandidate', () => {
  test('chooses a clear winner', () => {
    const candidates = [
      createCandidate('7', 'weak'),
      createCandidate('4B', 'strong'),
    ];
    expect(chooseCandidate(candidates, weights, rule).value).toBe('4B');
  });

  test('chooses nothing when the only candidate is weak', () => {
    expect(
      chooseCandidate([createCandidate('7', 'weak')], weights, rule),
    ).toBeNull();
  });

  test('chooses nothing when two values are close', () => {
    const candidates = [
      createCandidate('7', 'strong'),
      createCandidate('4B', 'stronger'),
    ];
    expect(chooseCandidate(candidates, weights, rule)).toBeNull();
  });

  test('adds up the mentions of one value', () => {
    const candidates = [
      createCandidate('4b', 'strong'),
      createCandidate('4B', 'stronger'),
    ];
    expect(chooseCandidate(candidates, weights, rule).value).toBe('4B');
  });

  test('prefers a title that includes a likelier one', () => {
    const candidates = [
      createCandidate('Cover is loose', 'stronger'),
      createCandidate('Hand dryer sparks and cover is loose', 'strong'),
    ];
    expect(
      chooseCandidate(candidates, weights, {
        ...rule,
        measureCoverage: measureTitleCoverage,
      }),
    ).toMatchObject(candidates[1]);
  });
});

describe('fitWeights', () => {
  const examples = Array(50)
    .fill([
      [
        { features: ['bias', 'tenant'], isCorrect: true },
        { features: ['bias', 'assignee'], isCorrect: false },
      ],
      [{ features: ['bias', 'assignee'], isCorrect: false }],
    ])
    .flat();

  test.each([
    ['tenant', 'Ida'],
    ['assignee', undefined],
  ])('learns that the feature %j gives %j', (feature, expected) => {
    const candidates = [createCandidate('Ida', 'bias', feature)];
    expect(chooseCandidate(candidates, fitWeights(examples), rule)?.value).toBe(
      expected,
    );
  });

  test('gives no weight to a feature of one example', () => {
    const example = [{ features: ['unique'], isCorrect: true }];
    expect(fitWeights([...examples, example])).not.toHaveProperty('unique');
  });
});
