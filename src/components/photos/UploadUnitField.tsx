import DoorOpen from 'lucide-react-native/icons/door-open';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/sites/usePermission';
import { useUnitOptions } from '../../hooks/sites/useUnitOptions';
import { useAppNavigation } from '../../navigation/routes';
import { Row, RowGroup, SelectField } from '../ui';

interface UploadUnitFieldProps {
  value: string | null;
  onChange(unit: string | null): void;
}

/** On a site without units, the owner gets a link to the site form instead of the picker. */
export function UploadUnitField({ value, onChange }: UploadUnitFieldProps) {
  const { t } = useTranslation(['photos', 'site', 'sites']);
  const navigation = useAppNavigation();
  const options = useUnitOptions(value);
  const canEditSite = usePermission('site', 'manage');

  if (options.length > 1) {
    return (
      <SelectField
        label={t('site:units.label')}
        options={options}
        value={value}
        onChange={onChange}
      />
    );
  }
  return (
    canEditSite && (
      <RowGroup>
        <Row
          icon={DoorOpen}
          tone="neutral"
          title={t('sites:units.add')}
          subtitle={t('upload.addUnitsHint')}
          onPress={() => navigation.navigate('SiteEdit')}
        />
      </RowGroup>
    )
  );
}
