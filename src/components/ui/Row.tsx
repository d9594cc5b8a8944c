import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { getFeedbackStyle } from './feedback';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { RowPressable } from './RowPressable';

export interface RowProps extends RowContentProps {
  onPress?(): void;
  /** Defaults to true for a pressable row with nothing else after its text. */
  hasChevron?: boolean;
  /** Controls are siblings of the row's button, so screen readers can reach them. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  isDisabled?: boolean;
  'aria-label'?: string;
  testID?: string;
}

export function Row({
  onPress,
  hasChevron,
  leadingControl,
  trailingControl,
  isDisabled,
  'aria-label': accessibleName,
  testID,
  ...contentProps
}: RowProps) {
  const isChevronVisible =
    hasChevron ?? !(contentProps.trailing || trailingControl);
  return (
    <View testID={testID} style={styles.row}>
      {leadingControl ? (
        <View style={styles.leadingControl}>{leadingControl}</View>
      ) : null}
      {onPress ? (
        <View style={[styles.button, getFeedbackStyle(false, isDisabled)]}>
          <RowPressable
            role="button"
            aria-label={accessibleName}
            disabled={isDisabled}
            onPress={() => onPress()}
          >
            <RowContent {...contentProps} />
            {isChevronVisible && (
              <View style={styles.chevron}>
                <Icon icon={ChevronRight} size="sm" tone="neutral" />
              </View>
            )}
          </RowPressable>
        </View>
      ) : (
        <RowContent {...contentProps} />
      )}
      {trailingControl ? (
        <View style={styles.trailingControl}>{trailingControl}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1 },
  chevron: { marginLeft: -spacing.xs, marginRight: spacing.md },
  leadingControl: {
    marginLeft: spacing.xs,
    marginRight: -spacing.md,
    zIndex: 1,
  },
  trailingControl: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: spacing.sm,
  },
});
