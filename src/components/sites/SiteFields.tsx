import { siteKindSchema } from '@siteroll/core/contracts/sites';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { I18nProvider } from '../../i18n/I18nProvider';
import type { SiteForm } from '../../services/sites/siteForm';
import { ControlledChipField, ControlledTextField } from '../form';
import { Card } from '../ui';
import { kindAppearance } from './kindAppearance';
import { RegionFields } from './RegionFields';
import { UnitsField } from './UnitsField';

interface SiteFieldsProps {
  form: SiteForm;
  currencyHint?: string;
}

export function SiteFields({ form, currencyHint }: SiteFieldsProps) {
  const { t } = useTranslation('sites');
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const kindOptions = siteKindSchema.options.map(value => ({
    value,
    label: t(`kinds.${value}`),
    icon: kindAppearance[value].icon,
  }));
  return (
    <>
      <Card>
        <ControlledTextField
          control={control}
          name="name"
          label={t('form.name')}
          placeholder={t(`form.namePlaceholders.${kind}`)}
          autoCapitalize="words"
        />
        <ControlledChipField
          control={control}
          name="kind"
          label={t('form.kind')}
          options={kindOptions}
        />
      </Card>
      <I18nProvider siteKind={kind}>
        <UnitsField form={form} placeholder={t(`units.placeholders.${kind}`)} />
      </I18nProvider>
      <RegionFields control={control} currencyHint={currencyHint} />
    </>
  );
}
