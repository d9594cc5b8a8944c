import type { Charge } from '@siteroll/core/contracts/ledgerRecords';
import { isOutstanding } from '@siteroll/core/ledger/charges';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { GRID_COLUMN_COUNT } from '../../hooks/ledger/monthGridLayout';
import { useMonthDrag, type IndexRange } from '../../hooks/ledger/useMonthDrag';
import { CELL_INSET, MonthCell } from './MonthCell';

interface MonthGridProps {
  /** The twelve months of one year. */
  charges: Charge[];
  canDrag: boolean;
  onPress(charge: Charge): void;
  onDrag(charges: Charge[]): void;
}

export function MonthGrid({
  charges,
  canDrag,
  onPress,
  onDrag,
}: MonthGridProps) {
  function handleSelect(range: IndexRange) {
    const draggedCharges = charges.slice(...range);
    const [firstCharge] = draggedCharges;
    if (draggedCharges.length > 1) {
      onDrag(draggedCharges);
    } else if (firstCharge) {
      // A drag within one cell is usually an imprecise tap, which must not record a payment.
      onPress(firstCharge);
    }
  }

  const { gesture, selectedRange, handleLayout } = useMonthDrag(
    canDrag,
    handleSelect,
  );
  const selectedCharges = charges.slice(...selectedRange).filter(isOutstanding);
  const rows = [
    charges.slice(0, GRID_COLUMN_COUNT),
    charges.slice(GRID_COLUMN_COUNT),
  ];

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} onLayout={handleLayout}>
          {rows.map((rowCharges, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {rowCharges.map(
                charge =>
                  charge.month !== null && (
                    <MonthCell
                      key={charge.month}
                      month={charge.month}
                      charge={charge}
                      isSelected={selectedCharges.includes(charge)}
                      onPress={() => onPress(charge)}
                    />
                  ),
              )}
            </View>
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { margin: -CELL_INSET },
  row: { flexDirection: 'row' },
});
