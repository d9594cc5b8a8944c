import FileText from 'lucide-react-native/icons/file-text';
import { StyleSheet, View } from 'react-native';
import type { DraftItem } from '../../services/drafts/draftItem';
import { radii, useTheme } from '../../theme';
import { AttachmentThumbnail } from '../photos/AttachmentThumbnail';
import { Icon } from '../ui';

const SIZE = 76;

export function DraftThumbnail({ item }: { item: DraftItem }) {
  const { colors } = useTheme();
  return item.photo ? (
    <AttachmentThumbnail attachment={item.photo} size={SIZE} />
  ) : (
    <View style={[styles.textIcon, { backgroundColor: colors.field }]}>
      <Icon icon={FileText} size="xl" tone="neutral" />
    </View>
  );
}

const styles = StyleSheet.create({
  textIcon: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
});
