import { taskStates, type TaskState } from '@siteroll/core/tasks/states';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { ChipGroup } from '../ui';
import type { BoardLayoutProps } from './boardLayout';

const NEXT_COLUMN_VISIBLE_WIDTH = 40;

/** The board opens on the first of these columns that has a task. */
const INITIAL_STATE_ORDER: TaskState[] = [
  'open',
  'request',
  'in_progress',
  'on_hold',
];

/** One column at a time, changed by a swipe or a chip. */
export function PagedBoard({
  filterBar,
  countTasks,
  renderColumn,
}: BoardLayoutProps) {
  const { t } = useTranslation('tasks');
  const scrollViewRef = useRef<ScrollView>(null);
  const insets = useSafeAreaInsets();
  const columnWidth =
    useWindowDimensions().width -
    insets.left -
    insets.right -
    NEXT_COLUMN_VISIBLE_WIDTH;
  const [visibleState, setVisibleState] = useState(
    () => INITIAL_STATE_ORDER.find(countTasks) ?? 'open',
  );

  const options = taskStates.map(state => {
    const name = t(`states.${state}`);
    const count = countTasks(state);
    return {
      value: state,
      label:
        count === undefined
          ? name
          : t('board.columnWithCount', { state: name, count }),
    };
  });

  // An animated scroll would select each chip on its way.
  function showColumn(state: TaskState) {
    setVisibleState(state);
    scrollViewRef.current?.scrollTo({
      x: taskStates.indexOf(state) * columnWidth,
      animated: false,
    });
  }

  function handleScroll(offset: number) {
    setVisibleState(
      taskStates[Math.round(offset / columnWidth)] ?? visibleState,
    );
  }

  return (
    <>
      <ChipGroup
        label={t('fields.state')}
        options={options}
        value={visibleState}
        onChange={showColumn}
        style={styles.chips}
      />
      {filterBar}
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        snapToInterval={columnWidth}
        decelerationRate="fast"
        disableIntervalMomentum
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        contentContainerStyle={styles.columns}
        onScroll={event => handleScroll(event.nativeEvent.contentOffset.x)}
        onContentSizeChange={() => showColumn(visibleState)}
      >
        {taskStates.map(state => (
          <View key={state} style={[styles.column, { width: columnWidth }]}>
            {renderColumn(state)}
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: spacing.xs, marginBottom: -spacing.sm },
  columns: { paddingRight: NEXT_COLUMN_VISIBLE_WIDTH },
  // A list without a bounded height renders every card and loads every page.
  column: { flexGrow: 1, flexShrink: 1, paddingLeft: spacing.lg },
});
