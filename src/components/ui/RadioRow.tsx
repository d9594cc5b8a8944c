import Check from 'lucide-react-native/icons/check';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { RowPressable } from './RowPressable';

interface RadioRowProps extends Omit<RowContentProps, 'trailing'> {
  isSelected: boolean;
  onPress(): void;
}

export function RadioRow({
  isSelected,
  onPress,
  ...contentProps
}: RadioRowProps) {
  return (
    <RowPressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
    >
      <RowContent
        {...contentProps}
        trailing={isSelected && <Icon icon={Check} tone="brand" />}
      />
    </RowPressable>
  );
}
