import { useErrorToast } from '../app/useErrorToast';
import { useSiteState } from '../app/useStoredState';

const MAX_RECENT_COUNT = 6;

export function useRecentSearches() {
  const showError = useErrorToast();
  const [recentSearches, saveRecentSearches] = useSiteState<string[]>(
    'recentSearches',
    [],
  );

  function addRecentSearch(text: string): void {
    const otherSearches = recentSearches.filter(
      other => other.toLowerCase() !== text.toLowerCase(),
    );
    saveRecentSearches(
      [text, ...otherSearches].slice(0, MAX_RECENT_COUNT),
    ).catch(showError);
  }

  return {
    recentSearches,
    addRecentSearch,
    clearRecentSearches: () => saveRecentSearches([]).catch(showError),
  };
}
