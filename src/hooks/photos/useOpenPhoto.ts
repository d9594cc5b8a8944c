import { useCallback } from 'react';
import { useAppNavigation } from '../../navigation/routes';

/** The returned function opens the viewer, which swipes through `photoIds`. */
export function useOpenPhoto(): (
  photoId: string,
  photoIds?: readonly string[],
) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (id, photoIds) => navigation.push('PhotoViewer', { id, photoIds }),
    [navigation],
  );
}
