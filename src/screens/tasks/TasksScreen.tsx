import type { Task } from '@siteroll/core/contracts/tasks';
import Plus from 'lucide-react-native/icons/plus';
import ScanText from 'lucide-react-native/icons/scan-text';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { QueryFallback } from '../../components/site/QueryFallback';
import { SiteScreen } from '../../components/site/SiteScreen';
import { BoardColumn } from '../../components/tasks/BoardColumn';
import {
  BoardFilters,
  type BoardFilter,
} from '../../components/tasks/BoardFilters';
import { MoveSheet } from '../../components/tasks/MoveSheet';
import { PagedBoard } from '../../components/tasks/PagedBoard';
import { WideBoard } from '../../components/tasks/WideBoard';
import { Button, ButtonRow, IconButton } from '../../components/ui';
import { usePermission } from '../../hooks/sites/usePermission';
import { useTaskCounts } from '../../hooks/tasks/useTaskCounts';
import { useSharedTaskList } from '../../hooks/tasks/useTaskList';
import type { ScreenProps } from '../../navigation/routes';

/** The width, at the default font scale, from which all five columns fit. */
const MIN_WIDE_BOARD_WIDTH = 720;

export function TasksScreen({ navigation, route }: ScreenProps<'Tasks'>) {
  const { t } = useTranslation('tasks');
  const canEdit = usePermission('tasks', 'write');
  const [filter, setFilter] = useState<BoardFilter>({
    assigneeId: route.params?.assigneeId,
  });
  const [taskToMove, setTaskToMove] = useState<Task | null>(null);
  const countTasks = useTaskCounts(filter.unit);
  const unfinishedList = useSharedTaskList({ state: 'unfinished' });
  const isUnavailable =
    unfinishedList.items.length === 0 &&
    (unfinishedList.isLoading || unfinishedList.error !== null);

  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_WIDE_BOARD_WIDTH;
  const Board = isWide ? WideBoard : PagedBoard;

  return (
    <SiteScreen
      title={t('title')}
      layout="fixed"
      isFullWidth
      headerRight={
        canEdit && (
          <IconButton
            icon={Plus}
            tone="brand"
            label={t('board.add')}
            onPress={() => navigation.navigate('TaskCreate', filter)}
          />
        )
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Send}
            label={t('board.sendList')}
            onPress={() =>
              navigation.navigate('SendList', {
                personId: filter.assigneeId ?? undefined,
              })
            }
          />
          {canEdit && (
            <Button
              icon={ScanText}
              label={t('board.fromPhotos')}
              onPress={() => navigation.navigate('Drafts')}
            />
          )}
        </ButtonRow>
      }
    >
      {isUnavailable ? (
        <QueryFallback query={unfinishedList} />
      ) : (
        <Board
          filterBar={<BoardFilters filter={filter} onChange={setFilter} />}
          countTasks={state =>
            countTasks({ state, assigneeId: filter.assigneeId })
          }
          renderColumn={state => (
            <BoardColumn
              state={state}
              filter={filter}
              isNarrow={isWide}
              onClearFilter={() => setFilter({})}
              onMove={setTaskToMove}
            />
          )}
        />
      )}
      {taskToMove && (
        <MoveSheet
          task={taskToMove}
          offersAfterPhoto
          onClose={() => setTaskToMove(null)}
        />
      )}
    </SiteScreen>
  );
}
