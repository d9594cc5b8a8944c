import { accountRoutes, DIGEST_HOUR } from '@siteroll/core/contracts/account';
import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useDescribeError, useErrorToast } from '../../hooks/app/useErrorToast';
import { useApiQuery } from '../../hooks/data/useApiQuery';
import { useAccountActions } from '../../hooks/settings/useAccountActions';
import { formatHour } from '../../i18n/formatters';
import { Banner, RowGroup, Section, SwitchRow, Text } from '../ui';

/** "New York", from `America/New_York`. */
function getZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export function DigestSettings() {
  const { t } = useTranslation(['reminders', 'common']);
  const deviceZone = useDevice().locale.getRegionalSettings().timeZone;
  const describeError = useDescribeError();
  const { updateAccount } = useAccountActions();
  const { data: account, error, refetch } = useApiQuery(accountRoutes.get);
  const zoneUpdate = useMutation({
    mutationFn: (digestTimeZone: string | null) =>
      updateAccount({ digestTimeZone }),
    onError: useErrorToast(),
  });
  const digestZone = zoneUpdate.isPending
    ? zoneUpdate.variables
    : account?.digestTimeZone;

  return (
    <Section title={t('digest.section')}>
      <RowGroup>
        <SwitchRow
          icon={Mail}
          tone="info"
          title={t('digest.title')}
          subtitle={t('digest.subtitle', { time: formatHour(DIGEST_HOUR) })}
          value={Boolean(digestZone)}
          isDisabled={!account || zoneUpdate.isPending}
          onChange={isEnabled =>
            zoneUpdate.mutate(isEnabled ? deviceZone : null)
          }
        />
      </RowGroup>
      {account && digestZone ? (
        <Text variant="caption" tone="secondary">
          {t('digest.recipient', { email: account.email })}
        </Text>
      ) : null}
      {digestZone && digestZone !== deviceZone ? (
        <Banner
          isInline
          tone="info"
          message={t('digest.otherZone', { city: getZoneCity(digestZone) })}
          action={{
            label: t('digest.useDeviceZone'),
            onPress: () => zoneUpdate.mutate(deviceZone),
          }}
        />
      ) : null}
      {error ? (
        <Banner
          isInline
          message={describeError(error).message}
          action={{ label: t('common:actions.retry'), onPress: refetch }}
        />
      ) : null}
    </Section>
  );
}
