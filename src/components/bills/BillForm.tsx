import { billKinds } from '@siteroll/core/bills/billKinds';
import {
  billFieldsSchema,
  type BillFields,
  type BillFieldsInput,
} from '@siteroll/core/contracts/bills';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/sites/useSite';
import {
  ControlledDateField,
  ControlledSelectField,
  ControlledSwitchRow,
  ControlledTextField,
  useZodForm,
} from '../form';
import { ControlledAmountField } from '../money/ControlledAmountField';
import { FormScreen } from '../site/FormScreen';
import { RowGroup } from '../ui';
import { kindAppearances } from './kindAppearances';

interface BillFormProps {
  title: string;
  initialValues?: { [Field in keyof BillFields]?: BillFields[Field] | null };
  /** Highlights blank fields, and asks before the unsaved scan is dropped. */
  isScanReview?: boolean;
  onSubmit(fields: BillFields): Promise<void>;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function BillForm({
  title,
  initialValues = {},
  isScanReview,
  onSubmit,
  children,
}: BillFormProps) {
  const { t } = useTranslation('bills');
  const today = useToday();
  const form = useZodForm(billFieldsSchema, {
    kind: initialValues.kind ?? undefined,
    payee: initialValues.payee ?? '',
    amount: initialValues.amount ?? '',
    dueDate: initialValues.dueDate ?? undefined,
    payUrl: initialValues.payUrl ?? '',
    accountLast4: initialValues.accountLast4 ?? '',
    recurring: initialValues.recurring ?? false,
  });
  const { control } = form;
  const values = useWatch({ control });
  const kindOptions = billKinds.map(kind => ({
    value: kind,
    label: t(`kinds.${kind}`),
    ...kindAppearances[kind],
  }));

  function getFieldProps(name: Exclude<keyof BillFieldsInput, 'recurring'>) {
    return {
      control,
      name,
      label: t(`fields.${name}`),
      isHighlighted: isScanReview && !values[name],
    };
  }

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={t('save')}
      hasOtherEdits={isScanReview}
      onSubmit={onSubmit}
    >
      {children}
      <ControlledTextField
        {...getFieldProps('payee')}
        placeholder={t('payeePlaceholder')}
        autoCapitalize="words"
      />
      <ControlledSelectField {...getFieldProps('kind')} options={kindOptions} />
      <ControlledAmountField {...getFieldProps('amount')} />
      <ControlledDateField {...getFieldProps('dueDate')} today={today} />
      <ControlledTextField
        {...getFieldProps('payUrl')}
        placeholder={t('optional')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ControlledTextField
        {...getFieldProps('accountLast4')}
        placeholder={t('optional')}
        inputMode="numeric"
        autoComplete="off"
      />
      <RowGroup>
        <ControlledSwitchRow
          control={control}
          name="recurring"
          icon={Repeat}
          tone="info"
          title={t('fields.recurring')}
          subtitle={t('recurringHint')}
        />
      </RowGroup>
    </FormScreen>
  );
}
