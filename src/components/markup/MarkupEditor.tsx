import type { Photo } from '@siteroll/core/contracts/photos';
import { useReducer, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Svg } from 'react-native-svg';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useSaveMarkup } from '../../hooks/markup/useSaveMarkup';
import { usePhotoUri } from '../../hooks/photos/usePhotoUri';
import { useAppNavigation } from '../../navigation/routes';
import { emptyHistory, reduceHistory } from '../../services/markup/markHistory';
import type {
  MarkColor,
  MarkupTool,
  TextMark,
} from '../../services/markup/marks';
import { useDiscardConfirmation } from '../form';
import { Banner, Screen, TextButton, useToast } from '../ui';
import { ColorPalette } from './ColorPalette';
import { LabelSheet } from './LabelSheet';
import { MarkupCanvas } from './MarkupCanvas';
import { MarkupToolbar } from './MarkupToolbar';

export function MarkupEditor({ photo }: { photo: Photo }) {
  const { t } = useTranslation(['markup', 'common']);
  const navigation = useAppNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const saveMarkup = useSaveMarkup(photo);
  const image = usePhotoUri({
    siteId: photo.siteId,
    photoId: photo.id,
    variant: 'image',
  });
  const overlayRef = useRef<Svg>(null);
  const [history, dispatchHistoryAction] = useReducer(
    reduceHistory,
    emptyHistory,
  );
  const [tool, setTool] = useState<MarkupTool>('pen');
  const [color, setColor] = useState<MarkColor>('red');
  const [editedLabel, setEditedLabel] = useState<TextMark | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const hasMarks = history.marks.length > 0;
  const { allowLeave } = useDiscardConfirmation(hasMarks);

  async function handleSave() {
    if (!overlayRef.current) {
      return;
    }
    setIsSaving(true);
    try {
      const copyId = await saveMarkup(overlayRef.current);
      allowLeave();
      navigation.popTo(
        'PhotoViewer',
        { id: copyId, photoIds: [photo.id, copyId] },
        { merge: true },
      );
      showToast({ message: t('saved') });
    } catch (error) {
      showError(error);
      setIsSaving(false);
    }
  }

  return (
    <Screen
      layout="fixed"
      isFullWidth
      title={t('title')}
      subtitle={t('subtitle')}
      headerLeft={
        <TextButton
          tone="neutral"
          label={t('common:actions.cancel')}
          isDisabled={isSaving}
          onPress={navigation.goBack}
        />
      }
      headerRight={
        <TextButton
          label={t(isSaving ? 'saving' : 'save')}
          isDisabled={!hasMarks || isSaving}
          onPress={handleSave}
        />
      }
      banner={image.hasFailed && <Banner message={t('imageUnavailable')} />}
      footer={
        <>
          <ColorPalette value={color} onChange={setColor} />
          <MarkupToolbar
            tool={tool}
            history={isSaving ? emptyHistory : history}
            onToolChange={setTool}
            onHistoryAction={dispatchHistoryAction}
          />
        </>
      }
    >
      <MarkupCanvas
        photoId={photo.id}
        photoSize={photo}
        marks={history.marks}
        tool={tool}
        color={color}
        isEnabled={!isSaving && !image.hasFailed}
        overlayRef={overlayRef}
        onCommit={mark => dispatchHistoryAction({ type: 'upsert', mark })}
        onEditLabel={setEditedLabel}
      />
      {editedLabel && (
        <LabelSheet
          label={editedLabel}
          onHistoryAction={dispatchHistoryAction}
          onClose={() => setEditedLabel(null)}
        />
      )}
    </Screen>
  );
}
