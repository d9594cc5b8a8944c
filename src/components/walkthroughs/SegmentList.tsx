import type { Segment } from '@siteroll/core/contracts/walkthroughs';
import { hasContent, listPhotoIds } from '@siteroll/core/walkthroughs/segments';
import { memo } from 'react';
import { SegmentCard, type SegmentCardProps } from './SegmentCard';

interface SegmentListProps extends Pick<
  SegmentCardProps,
  'onEdit' | 'onOpenMenu'
> {
  segments: readonly Segment[];
}

function SegmentCards({ segments, ...handlers }: SegmentListProps) {
  const photoIds = listPhotoIds(segments);
  return segments
    .filter(hasContent)
    .map((segment, index) => (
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
