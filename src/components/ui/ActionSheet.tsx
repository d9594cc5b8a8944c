import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet, type SheetProps } from './Sheet';
import type { Action } from './types';

export interface SheetAction extends Action {
  /** Required when labels can repeat. */
  id?: string;
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title' | 'children'
> {
  /** `false` entries are skipped, so `canDelete && {…}` works. */
  actions: readonly (SheetAction | false)[];
}

export function ActionSheet({
  actions,
  children,
  ...sheetProps
}: ActionSheetProps) {
  function handlePress(action: SheetAction) {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      {children}
      <RowGroup>
        {actions
          .filter(action => action !== false)
          .map(action => (
            <Row
              key={action.id ?? action.label}
              title={action.label}
              subtitle={action.description}
              icon={action.icon}
              titleTone={action.isDestructive ? 'danger' : undefined}
              hasChevron={false}
              onPress={() => handlePress(action)}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
