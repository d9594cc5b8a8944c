import { siteRoutes } from '@siteroll/core/contracts/sites';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getChangedFields, useZodForm } from '../../components/form';
import { FormScreen } from '../../components/site/FormScreen';
import { SiteFields } from '../../components/sites/SiteFields';
import { Row, RowGroup } from '../../components/ui';
import { useSubmitChange } from '../../hooks/data/useSubmitChange';
import { useSite } from '../../hooks/sites/useSite';
import { tiles } from '../../modules/tiles';
import type { ScreenProps } from '../../navigation/routes';
import { siteCollection } from '../../services/sites/siteCollection';
import {
  siteFormSchema,
  type SiteFormOutput,
} from '../../services/sites/siteForm';

export function SiteEditScreen({ navigation }: ScreenProps<'SiteEdit'>) {
  const { t } = useTranslation('sites');
  const submitChange = useSubmitChange();
  // Compared with the values at opening, so a field edited meanwhile on another device is not reverted.
  const [initialSite] = useState(useSite());
  const form = useZodForm(siteFormSchema, {
    ...initialSite,
    unitDrafts: initialSite.units.map(name => ({ name, savedName: name })),
    unitText: '',
  });

  async function saveSite({ fields, unitRenames }: SiteFormOutput) {
    const changedFields = getChangedFields(initialSite, fields);
    await submitChange(siteRoutes.update, {
      body: { ...changedFields, unitRenames },
      label: t('form.change', { name: fields.name }),
      effects: [siteCollection.update(initialSite, changedFields)],
    });
  }

  return (
    <FormScreen form={form} title={t('form.editTitle')} onSubmit={saveSite}>
      <SiteFields form={form} currencyHint={t('form.currencyHint')} />
      <RowGroup>
        <Row
          icon={tiles.secretNotes.icon}
          tone={tiles.secretNotes.tone}
          title={t('notes.title')}
          subtitle={t('notes.label')}
          onPress={() => navigation.navigate('SecretNotes')}
        />
      </RowGroup>
    </FormScreen>
  );
}
