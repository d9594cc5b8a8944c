import { getCurrencySymbol } from '@siteroll/core/money/formatAmount';
import type { FieldValues } from 'react-hook-form';
import { useSite } from '../../hooks/sites/useSite';
import { ControlledTextField, type ControlledProps } from '../form';
import type { TextFieldProps } from '../ui';

/** An amount in the open site's currency. The form holds the text as typed, and `amountSchema` parses it. */
export function ControlledAmountField<Values extends FieldValues, Output>(
  props: ControlledProps<TextFieldProps, Values, Output>,
) {
  const { currency } = useSite();
  return (
    <ControlledTextField
      inputMode="decimal"
      autoComplete="off"
      prefix={getCurrencySymbol(currency)}
      {...props}
    />
  );
}
