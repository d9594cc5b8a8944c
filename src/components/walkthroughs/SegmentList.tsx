import type { Walkthrough } from '@siteroll/core/contracts/walkthroughs';
import { listPhotoIds } from '@siteroll/core/photos/listPhotoIds';
import { memo } from 'react';
import { listDisplayedSegments } from '../../services/walkthroughs/listDisplayedSegments';
import { SegmentCard, type SegmentCardProps } from './SegmentCard';

interface SegmentListProps extends Pick<
  SegmentCardProps,
  'onEdit' | 'onOpenMenu'
> {
  walkthrough: Walkthrough;
}

function SegmentCards({ walkthrough, ...handlers }: SegmentListProps) {
  const segments = listDisplayedSegments(walkthrough);
  const photoIds = listPhotoIds(segments);
  return segments.map((segment, index) => (
    <SegmentCard
      key={segment.id}
      segment={segment}
      number={index + 1}
      photoIds={photoIds}
      {...handlers}
    />
  ));
}

/** Memoized, because the recorder renders for every recognized word. */
export const SegmentList = memo(SegmentCards);
