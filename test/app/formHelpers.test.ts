import { createFormControl } from 'react-hook-form';
import { getChangedFields } from '../../src/components/form/getChangedFields';
import { parseIntegerInput } from '../../src/components/form/parseIntegerInput';
import { setSubmitError } from '../../src/components/form/setSubmitError';

describe('getChangedFields', () => {
  const record = { id: 'a', title: 'Leak', unit: '4B', photoIds: ['x', 'y'] };

  test('omits fields with equal content', () => {
    expect(
      getChangedFields(record, {
        title: 'Drip',
        unit: '4B',
        photoIds: ['x', 'y'],
      }),
    ).toEqual({ title: 'Drip' });
  });

  test('includes a field cleared to null', () => {
    expect(getChangedFields(record, { unit: null })).toEqual({ unit: null });
  });

  test('includes a reordered array', () => {
    expect(getChangedFields(record, { photoIds: ['y', 'x'] })).toEqual({
      photoIds: ['y', 'x'],
    });
  });
});

describe('parseIntegerInput', () => {
  test.each([
    ['0', 0],
    [' 012 ', 12],
    ['1,250', 1250],
    ['1 250', 1250],
    ['-3', -3],
  ])('parses "%s" as %d', (text, expected) => {
    expect(parseIntegerInput(text)).toBe(expected);
  });

  test('returns null for blank text', () => {
    expect(parseIntegerInput('  ')).toBeNull();
  });

  test.each(['1.5', '1,5', '1e3', '0x10', 'ten'])(
    'returns NaN for "%s"',
    text => {
      expect(parseIntegerInput(text)).toBeNaN();
    },
  );
});

describe('setSubmitError', () => {
  function getFormErrors(error) {
    const form = createFormControl({ defaultValues: { email: '' } });
    setSubmitError(form, error);
    return {
      email: form.getFieldState('email').error?.message,
      root: form.getFieldState('root').error?.message,
    };
  }

  test('sets the root error when no field is named', () => {
    expect(getFormErrors({ message: 'No connection.' })).toEqual({
      root: 'No connection.',
    });
  });

  test('does not repeat a field message as the root error', () => {
    expect(
      getFormErrors({ message: 'Taken.', fields: { email: 'Taken.' } }),
    ).toEqual({ email: 'Taken.' });
  });

  test('sets the root error when the named field is not in the form', () => {
    expect(
      getFormErrors({ message: 'Taken.', fields: { id: 'Taken.' } }),
    ).toEqual({ root: 'Taken.' });
  });
});
