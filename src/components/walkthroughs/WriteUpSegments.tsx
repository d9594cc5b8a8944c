import type {
  Segment,
  Walkthrough,
} from '@siteroll/core/contracts/walkthroughs';
import { hasContent } from '@siteroll/core/walkthroughs/segments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/sites/usePermission';
import { Card, Section, Text } from '../ui';
import { MoveWordsSheet, type MoveRequest } from './MoveWordsSheet';
import { SegmentList } from './SegmentList';
import { SegmentMenu } from './SegmentMenu';
import { SegmentTextSheet } from './SegmentTextSheet';

export function WriteUpSegments({ walkthrough }: { walkthrough: Walkthrough }) {
  const { t } = useTranslation('walkthroughs');
  const canEdit = usePermission('walkthroughs', 'write');
  const [menuSegment, setMenuSegment] = useState<Segment | null>(null);
  const [editedSegment, setEditedSegment] = useState<Segment | null>(null);
  const [moveRequest, setMoveRequest] = useState<MoveRequest | null>(null);

  return (
    <Section title={t('writeUp.segments')}>
      <SegmentList
        walkthrough={walkthrough}
        onEdit={canEdit ? setEditedSegment : undefined}
        onOpenMenu={canEdit ? setMenuSegment : undefined}
      />
      {!walkthrough.segments.some(hasContent) && (
        <Card>
          <Text tone="secondary">{t('writeUp.noSegments')}</Text>
        </Card>
      )}
      {menuSegment && (
        <SegmentMenu
          walkthrough={walkthrough}
          segment={menuSegment}
          onEdit={() => setEditedSegment(menuSegment)}
          onMove={setMoveRequest}
          onClose={() => setMenuSegment(null)}
        />
      )}
      {editedSegment && (
        <SegmentTextSheet
          walkthrough={walkthrough}
          segment={editedSegment}
          onClose={() => setEditedSegment(null)}
        />
      )}
      {moveRequest && (
        <MoveWordsSheet
          {...moveRequest}
          walkthrough={walkthrough}
          onClose={() => setMoveRequest(null)}
        />
      )}
    </Section>
  );
}
