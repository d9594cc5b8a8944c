import { siteRoutes } from '@siteroll/core/contracts/sites';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  SubmitButton,
  useDiscardConfirmation,
  useZodForm,
} from '../../components/form';
import { SecretNotesField } from '../../components/sites/SecretNotesField';
import { SiteFields } from '../../components/sites/SiteFields';
import { Card, Screen, Section, Text } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import { useAccount } from '../../hooks/app/useAccount';
import { useSiteList } from '../../hooks/sites/useSite';
import type { ScreenProps } from '../../navigation/routes';
import { createId } from '../../services/createId';
import {
  siteFormSchema,
  type SiteFormOutput,
} from '../../services/sites/siteForm';

export function SiteCreateScreen({ navigation }: ScreenProps<'SiteCreate'>) {
  const { t } = useTranslation('sites');
  const { api } = useAccount();
  const { locale } = useDevice();
  const { selectSite, refetch: refetchSites } = useSiteList();
  // Constant across retries, so a lost response does not create a second site.
  const [siteId] = useState(createId);
  const form = useZodForm(siteFormSchema, {
    ...locale.getRegionalSettings(),
    name: '',
    kind: 'property',
    unitDrafts: [],
    unitText: '',
    secretNotes: '',
  });
  const { allowLeave } = useDiscardConfirmation(form.formState.isDirty);

  async function createSite({ fields, secretNotes }: SiteFormOutput) {
    await api.callRoute(siteRoutes.create, {
      body: { ...fields, id: siteId, secretNotes },
    });
    await refetchSites();
    selectSite(siteId);
    allowLeave();
    navigation.popToTop();
  }

  const footer = (
    <>
      <Text variant="caption" tone="secondary" align="center">
        {t('form.trial')}
      </Text>
      <SubmitButton
        form={form}
        submitLabel={t('form.create')}
        onSubmit={createSite}
      />
    </>
  );

  return (
    <Screen title={t('form.createTitle')} footer={footer}>
      <SiteFields form={form} />
      <Section title={t('notes.title')}>
        <Card>
          <SecretNotesField control={form.control} name="secretNotes" />
        </Card>
      </Section>
    </Screen>
  );
}
