import { defaultModuleKeys } from '@siteroll/core/access/modules';
import { teamRoutes } from '@siteroll/core/contracts/team';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useInviteActions } from '../../hooks/team/useInviteActions';
import { spacing } from '../../theme';
import { emailInputProps } from '../auth/inputProps';
import {
  ControlledTextField,
  FormError,
  useDiscardConfirmation,
  useSubmitHandler,
  useZodForm,
} from '../form';
import { Banner, Button, Card, Section } from '../ui';
import { InviteOptions, type InviteScope } from './InviteOptions';

const inviteFormSchema = teamRoutes.invite.body.pick({ email: true });

export function InviteForm() {
  const { t } = useTranslation('team');
  const { sendInvites } = useInviteActions();
  const form = useZodForm(inviteFormSchema, { email: '' });
  const [scope, setScope] = useState<InviteScope>({
    modules: defaultModuleKeys,
    otherSiteIds: [],
  });
  const [skippedMessage, setSkippedMessage] = useState('');
  useDiscardConfirmation(form.formState.isDirty);

  const handleInvite = useSubmitHandler(form, async ({ email: addresses }) => {
    setSkippedMessage('');
    const { skipped } = await sendInvites({
      ...scope,
      email: addresses.join(','),
    });
    setSkippedMessage(skipped.map(entry => entry.message).join(' '));
    form.reset();
    Keyboard.dismiss();
  });

  return (
    <Section title={t('invite.section')}>
      <Card>
        <View style={styles.inputRow}>
          <ControlledTextField
            {...emailInputProps}
            control={form.control}
            name="email"
            label={t('invite.label')}
            isLabelHidden
            placeholder={t('invite.placeholder')}
            autoComplete="off"
            returnKeyType="send"
            onSubmitEditing={handleInvite}
            style={styles.field}
          />
          <Button
            label={t('invite.submit')}
            isLoading={form.formState.isSubmitting}
            onPress={handleInvite}
          />
        </View>
        <InviteOptions scope={scope} onChange={setScope} />
        <FormError control={form.control} />
        {skippedMessage ? (
          <Banner isInline tone="info" icon={Info} message={skippedMessage} />
        ) : null}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  inputRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
});
