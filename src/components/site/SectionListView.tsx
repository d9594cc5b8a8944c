import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { RowGroupItem, Section } from '../ui';
import { RecordListView, type RecordListViewProps } from './RecordListView';
import {
  buildSectionRows,
  type ListSection,
  type SectionRow,
} from './sectionRows';

interface SectionListViewProps<Item> extends Omit<
  RecordListViewProps<SectionRow<Item>>,
  'data' | 'renderItem'
> {
  sections: readonly ListSection<Item>[];
  renderRow(item: Item): ReactNode;
}

/** A `RecordListView` of titled row groups. */
export function SectionListView<Item extends { id: string }>({
  sections,
  renderRow,
  ...listProps
}: SectionListViewProps<Item>) {
  return (
    <RecordListView
      {...listProps}
      data={sections.flatMap(buildSectionRows)}
      getItemType={row => row.type}
      renderItem={({ item: row, index }) =>
        row.type === 'header' ? (
          <Section
            title={row.title}
            action={row.action}
            style={[styles.header, index > 0 && styles.laterHeader]}
          />
        ) : (
          <RowGroupItem isFirst={row.isFirst} isLast={row.isLast}>
            {renderRow(row.item)}
          </RowGroupItem>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  laterHeader: { paddingTop: spacing.lg },
});
