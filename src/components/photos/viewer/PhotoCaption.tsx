import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { getFeedbackStyle, Text } from '../../ui';

const COLLAPSED_LINE_COUNT = 2;
/** About three lines on a phone. */
const MAX_SHORT_CAPTION_LENGTH = 100;

/** A long caption starts collapsed, so that the photo's times stay in view. */
export function PhotoCaption({ caption }: { caption: string }) {
  const { t } = useTranslation('photos');
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    caption.length > MAX_SHORT_CAPTION_LENGTH ||
    caption.split('\n').length > COLLAPSED_LINE_COUNT;

  if (!isLong) {
    return (
      <Text variant="bodyStrong" tone={caption ? undefined : 'secondary'}>
        {caption || t('viewer.noCaption')}
      </Text>
    );
  }
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={({ pressed }) => getFeedbackStyle(pressed)}
    >
      <Text numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {caption}
      </Text>
      <Text variant="label" tone="brand">
        {t(isExpanded ? 'viewer.collapseCaption' : 'viewer.expandCaption')}
      </Text>
    </Pressable>
  );
}
