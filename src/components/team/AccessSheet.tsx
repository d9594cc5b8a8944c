import {
  defaultModuleKeys,
  isDefaultAccess,
  moduleKeys,
  modulePolicies,
  type ModuleKey,
} from '@siteroll/core/access/modules';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/sites/usePermission';
import { tiles } from '../../modules/tiles';
import { RowGroup, Sheet, SwitchRow, type SheetProps } from '../ui';

interface AccessSheetProps extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title' | 'footer' | 'children'
> {
  modules: ModuleKey[];
  onChange(modules: ModuleKey[]): void;
}

/** One switch per module, for a member or an invite. */
export function AccessSheet({
  modules,
  onChange,
  children,
  ...sheetProps
}: AccessSheetProps) {
  const { t } = useTranslation(['team', 'tiles']);
  const canEdit = usePermission('site', 'manage');
  const resetAction = {
    label: t('access.useDefaults'),
    onPress: () => onChange(defaultModuleKeys),
  };

  return (
    <Sheet
      {...sheetProps}
      action={canEdit && !isDefaultAccess(modules) ? resetAction : undefined}
    >
      {children}
      <RowGroup>
        {moduleKeys.map(key => (
          <SwitchRow
            key={key}
            icon={tiles[key].icon}
            tone={tiles[key].tone}
            title={t(`tiles:titles.${key}`)}
            subtitle={
              modulePolicies[key].memberAction === 'read'
                ? t('access.readOnly')
                : undefined
            }
            isDisabled={!canEdit}
            value={modules.includes(key)}
            onChange={isEnabled =>
              onChange(
                isEnabled
                  ? [...modules, key]
                  : modules.filter(otherKey => otherKey !== key),
              )
            }
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
