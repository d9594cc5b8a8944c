import type { SiteDocument } from '@siteroll/core/contracts/documents';
import { getFormatSuffix } from '@siteroll/core/documents/documentFile';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import { Image, StyleSheet, View } from 'react-native';
import { useDocumentFile } from '../../hooks/documents/useDocumentFile';
import { radii, spacing, useTheme } from '../../theme';
import { Icon, Text } from '../ui';

/** The first page, or the file's extension while there is no thumbnail. */
export function DocumentThumbnail({ document }: { document: SiteDocument }) {
  const { colors, tints } = useTheme();
  const uri = useDocumentFile(document, 'thumbnail').cachedFile?.uri;
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { backgroundColor: tints.info, borderColor: colors.border },
      ]}
    >
      {uri ? (
        <Image key={uri} source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <>
          <Icon
            icon={document.isPasswordProtected ? KeyRound : FileText}
            tone="info"
          />
          <Text
            variant="small"
            weight="semibold"
            tone="info"
            numberOfLines={1}
            allowFontScaling={false}
          >
            {getFormatSuffix(document.fileName).toUpperCase()}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 54,
    height: 70,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.field,
    overflow: 'hidden',
  },
});
