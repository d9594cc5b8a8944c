import { reduceSheetStack } from '../../src/components/ui/sheetStack';

const form = { id: 'form', content: 'Form', isOpen: true };
const picker = { id: 'picker', content: 'Picker', isOpen: true };

test('a new sheet opens on top of the stack', () => {
  expect(
    reduceSheetStack([form], { type: 'show', id: 'picker', content: 'Picker' }),
  ).toEqual([form, picker]);
});

test('updating a lower sheet keeps the stack order', () => {
  expect(
    reduceSheetStack([form, picker], {
      type: 'show',
      id: 'form',
      content: 'Edited',
    }),
  ).toEqual([{ ...form, content: 'Edited' }, picker]);
});

test('a closed sheet keeps its content for the exit animation', () => {
  expect(reduceSheetStack([form], { type: 'close', id: 'form' })).toEqual([
    { ...form, isOpen: false },
  ]);
});

test('removing a sheet leaves the others', () => {
  expect(
    reduceSheetStack([form, picker], { type: 'remove', id: 'form' }),
  ).toEqual([picker]);
});
