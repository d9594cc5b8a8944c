import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type { JpegFile } from '../../device/imageCodec';
import { useFileUri } from '../../hooks/app/useFileUri';
import { radii, sizes } from '../../theme';
import { Row, RowGroup, Sheet } from '../ui';

/** Opens the redacted scan, so that the user can check the fields against it. */
export function ScanPreview({ scan }: { scan: JpegFile }) {
  const { t } = useTranslation('bills');
  const [isOpen, setIsOpen] = useState(false);
  const uri = useFileUri(scan.file);
  const source = uri ? { uri } : undefined;
  return (
    <>
      <RowGroup>
        <Row
          leading={
            <Image aria-hidden source={source} style={styles.thumbnail} />
          }
          title={t('scan.previewTitle')}
          subtitle={t('scan.previewHint')}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('scan.imageLabel')}
      >
        <Image
          accessible
          aria-label={t('scan.imageLabel')}
          source={source}
          style={[styles.image, { aspectRatio: scan.width / scan.height }]}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.field,
  },
  image: { width: '100%', borderRadius: radii.card },
});
