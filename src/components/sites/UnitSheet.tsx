import { useTranslation } from 'react-i18next';
import { useFormatUnit } from '../../hooks/sites/useFormatUnit';
import { createUnitRenameSchema } from '../../services/sites/siteForm';
import { ControlledTextField, FormSheet, useZodForm } from '../form';

interface UnitSheetProps {
  unit: string;
  otherUnits: string[];
  onRename(name: string): void;
  onRemove(): void;
  onClose(): void;
}

export function UnitSheet({
  unit,
  otherUnits,
  onRename,
  onRemove,
  onClose,
}: UnitSheetProps) {
  const { t } = useTranslation(['sites', 'common']);
  const formatUnit = useFormatUnit();
  const form = useZodForm(createUnitRenameSchema(otherUnits), { name: unit });

  function handleRemove() {
    onClose();
    onRemove();
  }

  return (
    <FormSheet
      form={form}
      title={formatUnit(unit)}
      action={{
        label: t('common:actions.remove'),
        tone: 'danger',
        onPress: handleRemove,
      }}
      submitLabel={t('common:actions.done')}
      onSubmit={async ({ name }) => onRename(name)}
      onClose={onClose}
    >
      <ControlledTextField
        control={form.control}
        name="name"
        label={t('units.name')}
        hint={t('units.renameHint')}
        autoCorrect={false}
      />
    </FormSheet>
  );
}
