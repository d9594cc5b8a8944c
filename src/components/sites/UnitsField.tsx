import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  appendUnits,
  findUnitsError,
  type SiteForm,
} from '../../services/sites/siteForm';
import { sizes, spacing } from '../../theme';
import { ControlledTextField } from '../form';
import { Button, Card, Section } from '../ui';
import { UnitChips } from './UnitChips';

interface UnitsFieldProps {
  form: SiteForm;
  placeholder: string;
}

export function UnitsField({ form, placeholder }: UnitsFieldProps) {
  const { t } = useTranslation(['sites', 'common']);
  const { value: drafts, onChange: setDrafts } = useController({
    control: form.control,
    name: 'unitDrafts',
  }).field;

  function handleAdd() {
    const text = form.getValues('unitText').trim();
    const nextDrafts = appendUnits(drafts, text);
    const message =
      nextDrafts.length === drafts.length
        ? t('units.allListed')
        : findUnitsError(nextDrafts);
    if (text === '') {
      form.setFocus('unitText');
    } else if (message) {
      form.setError('unitText', { message });
    } else {
      form.resetField('unitText');
      setDrafts(nextDrafts);
    }
  }

  return (
    <Section
      title={
        drafts.length > 0
          ? t('units.titleWithCount', { count: drafts.length })
          : t('units.title')
      }
    >
      <Card>
        <View style={styles.inputRow}>
          {/* A single-line input would drop the line breaks of a pasted list. */}
          <ControlledTextField
            control={form.control}
            name="unitText"
            label={t('units.input')}
            isLabelHidden
            hint={t('units.hint')}
            placeholder={placeholder}
            multiline
            autoCorrect={false}
            style={styles.field}
            inputStyle={styles.input}
          />
          <Button
            variant="secondary"
            label={t('common:actions.add')}
            aria-label={t('units.add')}
            onPress={handleAdd}
          />
        </View>
        {drafts.length > 0 && (
          <UnitChips drafts={drafts} onChange={setDrafts} />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  inputRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
  input: { minHeight: sizes.touchTarget },
});
