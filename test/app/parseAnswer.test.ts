import { parseAnswer } from '../../src/services/assistant/parseAnswer';

test('text between double asterisks is bold', () => {
  expect(parseAnswer('Only **one task** is late.')).toEqual([
    { text: 'Only ', isBold: false },
    { text: 'one task', isBold: true },
    { text: ' is late.', isBold: false },
  ]);
});

test('a list gets bullets and its heading loses its marker', () => {
  expect(parseAnswer('## Late\n- Leak\n*   Filters')).toEqual([
    { text: 'Late\n• Leak\n• Filters', isBold: false },
  ]);
});

test.each(['Cards ****1234 and ****5678', '-5 °C in 4B - cold', '# 4 is free'])(
  'text that is not Markdown is unchanged: %s',
  text => {
    expect(parseAnswer(text)).toEqual([{ text, isBold: false }]);
  },
);
