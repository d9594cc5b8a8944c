import {
  Children,
  Fragment,
  isValidElement,
  useContext,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Separator } from './Separator';
import { IsInSheetContext } from './SheetPanel';

interface RowGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card with a separator between each pair of direct children. */
export function RowGroup({ children, style }: RowGroupProps) {
  const { colors } = useTheme();
  const isInSheet = useContext(IsInSheetContext);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View
      style={[
        styles.group,
        isInSheet && styles.flush,
        { backgroundColor: colors.card },
        style,
      ]}
    >
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radii.card, overflow: 'hidden' },
  // A sheet has the card colour already, so the rows align with its other content.
  flush: { marginHorizontal: -spacing.md },
});
