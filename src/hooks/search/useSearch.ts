import type { RecordType } from '@siteroll/core/contracts/recordLink';
import {
  MAX_RESULTS_PER_TYPE,
  searchRoutes,
} from '@siteroll/core/contracts/search';
import { useEffect, useState } from 'react';
import { useApiQuery } from '../data/useApiQuery';

const DEBOUNCE_MS = 200;

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text === '' ? '' : debouncedText;
}

/** `overview` has the first results of every type. `results` is the same, or with `type`, more of that type alone. */
export function useSearch(inputText: string, type: RecordType | null) {
  const text = useDebouncedText(inputText.trim());
  const overview = useApiQuery(searchRoutes.search, {
    query: { text },
    isEnabled: text !== '',
    isPersisted: false,
    keepsPreviousData: true,
  });
  const typeResults = useApiQuery(searchRoutes.search, {
    query: { text, type: type ?? undefined, limit: MAX_RESULTS_PER_TYPE },
    isEnabled: text !== '' && type !== null,
    isPersisted: false,
  });
  return { text, overview, results: type ? typeResults : overview };
}
