import { ticketSchema } from '@siteroll/core/contracts/drafts';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useAddDrafts } from '../../hooks/drafts/useAddDrafts';
import { ControlledTextField, FormSheet, useZodForm } from '../form';

export function TicketSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('drafts');
  const { clipboard } = useDevice();
  const addDrafts = useAddDrafts();
  const form = useZodForm(ticketSchema, { text: '' });

  async function pasteText() {
    const text = await clipboard.readText();
    if (text === '') {
      form.setError('text', { message: t('ticket.emptyClipboard') });
    } else {
      const fullText = `${form.getValues('text')}\n${text}`.trim();
      form.setValue('text', fullText, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return (
    <FormSheet
      title={t('add.ticket')}
      action={{ label: t('ticket.paste'), onPress: pasteText }}
      form={form}
      submitLabel={t('ticket.submit')}
      onSubmit={ticket => addDrafts([ticket])}
      onClose={onClose}
    >
      <ControlledTextField
        control={form.control}
        name="text"
        label={t('ticket.label')}
        isLabelHidden
        placeholder={t('ticket.placeholder')}
        multiline
      />
    </FormSheet>
  );
}
