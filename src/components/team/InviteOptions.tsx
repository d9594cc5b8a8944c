import { isDefaultAccess, type ModuleKey } from '@siteroll/core/access/modules';
import { hasPermission } from '@siteroll/core/access/permissions';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSiteAccess } from '../../hooks/sites/usePermission';
import { useSite, useSiteList } from '../../hooks/sites/useSite';
import { spacing } from '../../theme';
import { kindAppearance } from '../sites/kindAppearance';
import { Button, RowGroup, Sheet, SwitchRow, TextButton } from '../ui';
import { AccessSheet } from './AccessSheet';

export interface InviteScope {
  modules: ModuleKey[];
  otherSiteIds: string[];
}

interface InviteOptionsProps {
  scope: InviteScope;
  onChange(scope: InviteScope): void;
}

export function InviteOptions({ scope, onChange }: InviteOptionsProps) {
  const { t } = useTranslation(['team', 'common']);
  const currentSiteId = useSite().id;
  const managedSites = useSiteList().sites.filter(site =>
    hasPermission(getSiteAccess(site), { module: 'site', action: 'manage' }),
  );
  const [openSheet, setOpenSheet] = useState<'access' | 'sites' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const doneButton = (
    <Button label={t('common:actions.done')} onPress={closeSheet} />
  );

  function setSiteIncluded(siteId: string, isIncluded: boolean) {
    const remainingIds = scope.otherSiteIds.filter(id => id !== siteId);
    onChange({
      ...scope,
      otherSiteIds: isIncluded ? [...remainingIds, siteId] : remainingIds,
    });
  }

  return (
    <View style={styles.options}>
      <TextButton
        isCompact
        tone="neutral"
        trailingIcon={ChevronDown}
        label={
          isDefaultAccess(scope.modules)
            ? t('access.default')
            : t('access.custom')
        }
        onPress={() => setOpenSheet('access')}
      />
      {managedSites.length > 1 && (
        <TextButton
          isCompact
          tone="neutral"
          trailingIcon={ChevronDown}
          label={t('invite.sites', { count: scope.otherSiteIds.length + 1 })}
          onPress={() => setOpenSheet('sites')}
        />
      )}
      <AccessSheet
        isOpen={openSheet === 'access'}
        onClose={closeSheet}
        title={t('invite.accessTitle')}
        footer={doneButton}
        modules={scope.modules}
        onChange={modules => onChange({ ...scope, modules })}
      />
      <Sheet
        isOpen={openSheet === 'sites'}
        onClose={closeSheet}
        title={t('invite.sitesTitle')}
        footer={doneButton}
      >
        <RowGroup>
          {managedSites.map(({ id, kind, name }) => (
            <SwitchRow
              key={id}
              {...kindAppearance[kind]}
              title={name}
              isDisabled={id === currentSiteId}
              value={id === currentSiteId || scope.otherSiteIds.includes(id)}
              onChange={isIncluded => setSiteIncluded(id, isIncluded)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: -spacing.sm,
    marginHorizontal: -spacing.xs,
  },
});
