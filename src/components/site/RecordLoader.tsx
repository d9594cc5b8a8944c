import type { ReactNode } from 'react';
import type { RecordQuery } from '../../hooks/data/useRecord';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import { QueryFallback } from './QueryFallback';
import { SiteScreen } from './SiteScreen';

export interface RecordLoaderProps<Item> {
  query: RecordQuery<Item>;
  /** The title of the loading, failed and missing states. */
  title: string;
  children(record: LocalRecord<Item>): ReactNode;
}

/** Renders the screen that `children` returns once the record is available. */
export function RecordLoader<Item>({
  query,
  title,
  children,
}: RecordLoaderProps<Item>) {
  return query.record ? (
    children(query.record)
  ) : (
    <SiteScreen title={title} layout="fixed">
      <QueryFallback query={query} />
    </SiteScreen>
  );
}
