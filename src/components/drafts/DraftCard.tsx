import type { DraftSources } from '@siteroll/core/contracts/drafts';
import Check from 'lucide-react-native/icons/check';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDraftActions } from '../../hooks/drafts/useDraftActions';
import { useToday } from '../../hooks/sites/useSite';
import { formatDay } from '../../i18n/formatters';
import {
  getDraftValues,
  type DraftItem,
} from '../../services/drafts/draftItem';
import { spacing } from '../../theme';
import { Button, ButtonRow, Card } from '../ui';
import { AssignButton } from './AssignButton';
import { DraftCardHeader } from './DraftCardHeader';
import { DraftFieldSheet } from './DraftFieldSheet';
import { DraftFieldTile } from './DraftFieldTile';
import { DraftNotices } from './DraftNotices';

const TILE_FIELDS = ['unit', 'room', 'reporter', 'dueDate'] as const;

function DraftCardContent({ item }: { item: DraftItem }) {
  const { t } = useTranslation(['drafts', 'common']);
  const today = useToday();
  const values = getDraftValues(
    item,
    t(item.text ? 'card.fallbackTitle.text' : 'card.fallbackTitle.photo'),
  );
  const { pendingAction, saveDraft, discardDraft, retryDraft, editDraft } =
    useDraftActions(item, values);
  const [openField, setOpenField] = useState<keyof DraftSources | null>(null);
  const tileValues = {
    ...values,
    dueDate: values.dueDate && formatDay(values.dueDate, today),
  };

  return (
    <Card role="article" aria-label={values.title}>
      <DraftCardHeader
        item={item}
        values={values}
        onPress={() => setOpenField('title')}
      />
      <View style={styles.fields}>
        {TILE_FIELDS.map(field => (
          <DraftFieldTile
            key={field}
            label={t(`fields.${field}`)}
            value={tileValues[field]}
            onPress={() => setOpenField(field)}
          />
        ))}
      </View>
      <DraftNotices
        item={item}
        values={values}
        isRetrying={pendingAction === 'retry'}
        onRetry={retryDraft}
      />
      <ButtonRow>
        <AssignButton
          assigneeId={values.assigneeId}
          onChange={assigneeId => editDraft({ assigneeId })}
        />
        <Button
          variant="secondary"
          label={t('card.discard')}
          isLoading={pendingAction === 'discard'}
          isDisabled={pendingAction === 'save'}
          onPress={discardDraft}
        />
        <Button
          icon={Check}
          label={t('common:actions.save')}
          isLoading={pendingAction === 'save'}
          isDisabled={pendingAction === 'discard'}
          onPress={saveDraft}
        />
      </ButtonRow>
      {openField && (
        <DraftFieldSheet
          item={item}
          field={openField}
          values={values}
          onSubmit={editDraft}
          onClose={() => setOpenField(null)}
        />
      )}
    </Card>
  );
}

export const DraftCard = memo(DraftCardContent);

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
