import Circle from 'lucide-react-native/icons/circle';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Type from 'lucide-react-native/icons/type';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  HistoryAction,
  MarkHistory,
} from '../../services/markup/markHistory';
import type { MarkupTool } from '../../services/markup/marks';
import type { IconComponent } from '../ui';
import { ToolButton } from './ToolButton';

const tools: { name: MarkupTool; icon: IconComponent }[] = [
  { name: 'pen', icon: PenLine },
  { name: 'circle', icon: Circle },
  { name: 'arrow', icon: MoveUpRight },
  { name: 'text', icon: Type },
];

interface MarkupToolbarProps {
  tool: MarkupTool;
  history: MarkHistory;
  onToolChange(tool: MarkupTool): void;
  onHistoryAction(action: HistoryAction): void;
}

export function MarkupToolbar({
  tool,
  history,
  onToolChange,
  onHistoryAction,
}: MarkupToolbarProps) {
  const { t } = useTranslation(['markup', 'common']);
  return (
    <View style={styles.toolbar}>
      <View role="radiogroup" aria-label={t('tool')} style={styles.tools}>
        {tools.map(({ name, icon }) => (
          <ToolButton
            key={name}
            icon={icon}
            label={t(`tools.${name}`)}
            isSelected={name === tool}
            onPress={() => onToolChange(name)}
          />
        ))}
      </View>
      <ToolButton
        icon={Undo2}
        label={t('common:actions.undo')}
        isDisabled={history.undoStack.length === 0}
        onPress={() => onHistoryAction({ type: 'undo' })}
      />
      <ToolButton
        icon={Redo2}
        label={t('redo')}
        isDisabled={history.redoStack.length === 0}
        onPress={() => onHistoryAction({ type: 'redo' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
  tools: { flex: tools.length, flexDirection: 'row' },
});
