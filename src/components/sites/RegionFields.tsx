import { dateOrderSchema } from '@siteroll/core/contracts/sites';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  listCurrencyOptions,
  listTimeZoneOptions,
} from '../../services/sites/regionOptions';
import type { SiteForm } from '../../services/sites/siteForm';
import { ControlledChipField, ControlledSelectField } from '../form';
import { Card, Section } from '../ui';

interface RegionFieldsProps {
  control: SiteForm['control'];
  currencyHint?: string;
}

export function RegionFields({ control, currencyHint }: RegionFieldsProps) {
  const { t } = useTranslation('sites');
  const [timeZone, currency] = useWatch({
    control,
    name: ['timeZone', 'currency'],
  });
  const timeZoneOptions = useMemo(
    () => listTimeZoneOptions(timeZone),
    [timeZone],
  );
  const currencyOptions = useMemo(
    () => listCurrencyOptions(currency),
    [currency],
  );
  const dateOrderOptions = dateOrderSchema.options.map(value => ({
    value,
    label: t(`form.dateOrders.${value}`),
  }));
  return (
    <Section title={t('form.region')}>
      <Card>
        <ControlledSelectField
          control={control}
          name="timeZone"
          label={t('form.timeZone')}
          options={timeZoneOptions}
        />
        <ControlledSelectField
          control={control}
          name="currency"
          label={t('form.currency')}
          hint={currencyHint}
          options={currencyOptions}
        />
        <ControlledChipField
          control={control}
          name="dateOrder"
          label={t('form.dateOrder')}
          options={dateOrderOptions}
        />
      </Card>
    </Section>
  );
}
