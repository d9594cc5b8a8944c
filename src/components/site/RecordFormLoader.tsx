import { useState } from 'react';
import { RecordLoader, type RecordLoaderProps } from './RecordLoader';

/**
 * A `RecordLoader` that keeps the record as first loaded. Compared with a refetched record,
 * the form's untouched fields would count as edits and overwrite another user's changes.
 */
export function RecordFormLoader<Item>({
  query,
  ...loaderProps
}: RecordLoaderProps<Item>) {
  const [initialRecord, setInitialRecord] = useState(query.record);
  if (!initialRecord && query.record) {
    setInitialRecord(query.record);
  }
  return (
    <RecordLoader
      {...loaderProps}
      query={{ ...query, record: initialRecord }}
    />
  );
}
