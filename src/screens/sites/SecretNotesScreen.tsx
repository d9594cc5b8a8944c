import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SiteScreen } from '../../components/site/SiteScreen';
import { SecretNotesSheet } from '../../components/sites/SecretNotesSheet';
import {
  Button,
  ButtonRow,
  Card,
  EmptyState,
  ErrorState,
  Text,
} from '../../components/ui';
import { useDescribeError } from '../../hooks/app/useErrorToast';
import { usePermission } from '../../hooks/sites/usePermission';
import { useSecretNotes } from '../../hooks/sites/useSecretNotes';

export function SecretNotesScreen() {
  const { t } = useTranslation(['sites', 'common']);
  const describeError = useDescribeError();
  const canEdit = usePermission('secretNotes', 'write');
  const { notes, isLoading, error, revealNotes, hideNotes, saveNotes } =
    useSecretNotes();
  // A copy, so that an edit in progress survives the hiding of `notes` when the app is backgrounded.
  const [editedNotes, setEditedNotes] = useState<string | null>(null);
  const startEditing = () => setEditedNotes(notes);

  function renderBody() {
    if (error) {
      return (
        <ErrorState
          message={describeError(error).message}
          onRetry={revealNotes}
        />
      );
    }
    if (notes === null) {
      return (
        <EmptyState
          icon={KeyRound}
          tone="violet"
          title={t('notes.label')}
          message={t('notes.privacy')}
        />
      );
    }
    if (notes === '') {
      return (
        <EmptyState
          icon={KeyRound}
          title={t('notes.emptyTitle')}
          message={t('notes.emptyMessage')}
        />
      );
    }
    return (
      <>
        <Card>
          <Text selectable variant="bodyLarge">
            {notes}
          </Text>
        </Card>
        <Text variant="caption" tone="secondary">
          {canEdit ? t('notes.audience') : t('notes.privacy')}
        </Text>
      </>
    );
  }

  function renderFooter() {
    if (notes === null) {
      return (
        !error && (
          <Button
            icon={Eye}
            label={t('notes.reveal')}
            isLoading={isLoading}
            onPress={revealNotes}
          />
        )
      );
    }
    if (notes === '') {
      return (
        canEdit && (
          <Button icon={Plus} label={t('notes.add')} onPress={startEditing} />
        )
      );
    }
    return (
      <ButtonRow>
        {canEdit && (
          <Button
            variant="secondary"
            icon={Pencil}
            label={t('common:actions.edit')}
            onPress={startEditing}
          />
        )}
        <Button icon={EyeOff} label={t('notes.hide')} onPress={hideNotes} />
      </ButtonRow>
    );
  }

  return (
    <SiteScreen title={t('notes.title')} footer={renderFooter()}>
      {renderBody()}
      {editedNotes !== null && (
        <SecretNotesSheet
          initialNotes={editedNotes}
          onSave={saveNotes}
          onClose={() => setEditedNotes(null)}
        />
      )}
    </SiteScreen>
  );
}
