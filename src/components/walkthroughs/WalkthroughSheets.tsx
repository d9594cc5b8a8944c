import {
  walkthroughFieldsSchema,
  type Walkthrough,
  type WalkthroughFields,
} from '@siteroll/core/contracts/walkthroughs';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/sites/useSite';
import { useWalkthroughActions } from '../../hooks/walkthroughs/useWalkthroughActions';
import { formatShortDay } from '../../i18n/formatters';
import { useAppNavigation } from '../../navigation/routes';
import { ControlledTextField, FormSheet, useZodForm } from '../form';
import { ControlledUnitField } from '../site/ControlledUnitField';

const startSchema = walkthroughFieldsSchema.omit({ summary: true });

export function StartWalkthroughSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('walkthroughs');
  const navigation = useAppNavigation();
  const today = useToday();
  const { createWalkthrough } = useWalkthroughActions();
  const form = useZodForm(startSchema, {
    title: t('start.defaultTitle', { date: formatShortDay(today, today) }),
    unit: null,
  });

  async function handleSubmit(fields: Omit<WalkthroughFields, 'summary'>) {
    const { id } = await createWalkthrough(fields);
    navigation.navigate('WalkthroughRecorder', { id });
  }

  return (
    <FormSheet
      form={form}
      title={t('start.title')}
      submitLabel={t('start.submit')}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <ControlledTextField
        control={form.control}
        name="title"
        label={t('fields.title')}
        selectTextOnFocus
      />
      <ControlledUnitField control={form.control} name="unit" />
    </FormSheet>
  );
}

interface EditWalkthroughSheetProps {
  /** As it was when the sheet opened, so that only the user's edits are sent. */
  walkthrough: Walkthrough;
  onClose(): void;
}

export function EditWalkthroughSheet({
  walkthrough,
  onClose,
}: EditWalkthroughSheetProps) {
  const { t } = useTranslation('walkthroughs');
  const { updateWalkthrough } = useWalkthroughActions();
  const { title, unit, summary } = walkthrough;
  const form = useZodForm(walkthroughFieldsSchema, { title, unit, summary });

  return (
    <FormSheet
      form={form}
      title={t('writeUp.editTitle')}
      onSubmit={fields => updateWalkthrough(walkthrough, fields)}
      onClose={onClose}
    >
      <ControlledTextField
        control={form.control}
        name="title"
        label={t('fields.title')}
      />
      <ControlledUnitField control={form.control} name="unit" />
      <ControlledTextField
        control={form.control}
        name="summary"
        label={t('fields.summary')}
        multiline
      />
    </FormSheet>
  );
}
