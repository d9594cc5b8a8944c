import type { DraftSource } from '@siteroll/core/contracts/drafts';
import { getSourceViewport } from '@siteroll/core/drafts/sourceViewport';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoAttachment } from '../../services/photos/photoAttachment';
import { radii, spacing, useTheme } from '../../theme';
import { LocalImage } from '../photos/AttachmentThumbnail';
import { PhotoImage } from '../photos/PhotoImage';
import { Text } from '../ui';

const VIEW_HEIGHT = 190;

type PhotoRegion = Extract<DraftSource, { type: 'photo' }>;

interface PhotoSourceProps {
  photo: PhotoAttachment;
  /** Without a region, the whole photo is shown. */
  region?: PhotoRegion;
}

function SourceImage({ photo }: PhotoSourceProps) {
  return typeof photo === 'string' ? (
    <PhotoImage
      photoId={photo}
      variant="image"
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  ) : (
    <LocalImage file={photo.file} resizeMode="contain" />
  );
}

function ZoomedRegion({
  photo,
  region,
  viewWidth,
}: Required<PhotoSourceProps> & { viewWidth: number }) {
  const { colors } = useTheme();
  const { frame, rotation, outline } = getSourceViewport(region.quads, region, {
    width: viewWidth,
    height: VIEW_HEIGHT,
  });
  return (
    <>
      <View
        style={[
          StyleSheet.absoluteFill,
          { transform: [{ rotate: `${rotation.toFixed(3)}rad` }] },
        ]}
      >
        <View style={[styles.photo, frame]}>
          <SourceImage photo={photo} />
        </View>
      </View>
      <View style={[styles.outline, outline, { borderColor: colors.brand }]} />
    </>
  );
}

export function PhotoSource({ photo, region }: PhotoSourceProps) {
  const { t } = useTranslation('drafts');
  const { colors } = useTheme();
  const [viewWidth, setViewWidth] = useState(0);

  return (
    <View style={styles.container}>
      <View
        aria-hidden
        onLayout={event => setViewWidth(event.nativeEvent.layout.width)}
        style={[styles.view, { backgroundColor: colors.field }]}
      >
        {region ? (
          viewWidth > 0 && (
            <ZoomedRegion photo={photo} region={region} viewWidth={viewWidth} />
          )
        ) : (
          <SourceImage photo={photo} />
        )}
      </View>
      {region && (
        <Text variant="caption" tone="secondary">
          {t('source.photo')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  view: {
    height: VIEW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  outline: { borderWidth: 3, borderRadius: radii.field },
  photo: { position: 'absolute' },
});
