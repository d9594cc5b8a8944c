import type { MoveDirection } from '@siteroll/core/walkthroughs/moveWords';
import { hasContent } from '@siteroll/core/walkthroughs/segments';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useStartDrafts } from '../../hooks/drafts/useStartDrafts';
import { usePermission } from '../../hooks/sites/usePermission';
import { ActionSheet } from '../ui';
import type { MoveRequest } from './MoveWordsSheet';
import type { SegmentSheetProps } from './SegmentTextSheet';

interface SegmentMenuProps extends SegmentSheetProps {
  onEdit(): void;
  onMove(request: MoveRequest): void;
}

export function SegmentMenu({
  walkthrough,
  segment,
  onEdit,
  onMove,
  onClose,
}: SegmentMenuProps) {
  const { t } = useTranslation('walkthroughs');
  const canCreateTask = usePermission('tasks', 'write');
  const { startFromText } = useStartDrafts();
  const segments = walkthrough.segments.filter(hasContent);
  const index = segments.findIndex(({ id }) => id === segment.id);

  function buildMoveAction(direction: MoveDirection) {
    const isPrevious = direction === 'previous';
    const target = segments[isPrevious ? index - 1 : index + 1];
    if (!target || segment.text === '') {
      return false;
    }
    return {
      label: t(`move.titles.${direction}`),
      icon: isPrevious ? ArrowUp : ArrowDown,
      onPress: () => onMove({ segment, target, direction }),
    };
  }

  return (
    <ActionSheet
      isOpen
      title={t('segment.menuTitle', { number: index + 1 })}
      onClose={onClose}
      actions={[
        canCreateTask && {
          label: t('segment.makeTask'),
          icon: ListPlus,
          onPress: () =>
            startFromText(segment.text, segment.photoId, walkthrough.unit),
        },
        { label: t('segment.edit'), icon: Pencil, onPress: onEdit },
        buildMoveAction('previous'),
        buildMoveAction('next'),
      ]}
    />
  );
}
