import type {
  Segment,
  Walkthrough,
} from '@siteroll/core/contracts/walkthroughs';
import { hasContent } from '@siteroll/core/walkthroughs/segments';
import { useLatestMarkups } from '../photos/useLatestMarkups';

/** The segments as they are shown and exported: none is empty, and the latest markup copy replaces its original. */
export function useDisplayedSegments({
  segments,
  markupIdsByPhotoId,
}: Walkthrough): Segment[] {
  return useLatestMarkups(segments.filter(hasContent), markupIdsByPhotoId);
}
