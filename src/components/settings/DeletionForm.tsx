import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import {
  ControlledTextField,
  FormError,
  useSubmitHandler,
  useZodForm,
} from '../form';
import { Button, RowGroup, Screen, Text } from '../ui';

interface DeletionFormProps {
  title: string;
  heading: string;
  /** What the user must type. */
  name: string;
  submitLabel: string;
  onDelete(): Promise<void>;
  /** Rows that state the consequences. */
  children: ReactNode;
}

/** Phone keyboards change case and replace quotes and dashes as the user types. */
function normalizeName(name: string): string {
  return name
    .normalize()
    .toLowerCase()
    .replace(/[\s'‘’"“”–—-]/g, '');
}

export function DeletionForm({
  title,
  heading,
  name,
  submitLabel,
  onDelete,
  children,
}: DeletionFormProps) {
  const { t } = useTranslation('settings');
  const typedNameSchema = z
    .string()
    .refine(
      typedName =>
        typedName !== '' && normalizeName(typedName) === normalizeName(name),
      t('deletion.mismatch', { name }),
    );
  const form = useZodForm(z.object({ typedName: typedNameSchema }), {
    typedName: '',
  });
  const handleSubmit = useSubmitHandler(form, onDelete);

  return (
    <Screen
      title={title}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            variant="danger"
            label={submitLabel}
            isLoading={form.formState.isSubmitting}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <View>
        <Text role="heading" aria-level={2} variant="title">
          {heading}
        </Text>
        <Text tone="secondary">{t('deletion.permanent')}</Text>
      </View>
      <RowGroup>{children}</RowGroup>
      <ControlledTextField
        control={form.control}
        name="typedName"
        label={t('deletion.label', { name })}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </Screen>
  );
}
