import type {
  Segment,
  Walkthrough,
} from '@siteroll/core/contracts/walkthroughs';
import { hasContent } from '@siteroll/core/walkthroughs/segments';
import { replaceWithMarkups } from '../photos/replaceWithMarkups';

/** The segments as they are shown and exported: none is empty, and the latest markup copy replaces its original. */
export function listDisplayedSegments({
  segments,
  markupIdsByPhotoId,
}: Walkthrough): Segment[] {
  return replaceWithMarkups(segments.filter(hasContent), markupIdsByPhotoId);
}
