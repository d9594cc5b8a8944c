import { OptionList } from './OptionList';
import { Sheet, type SheetProps } from './Sheet';
import type { Option, OptionValue } from './types';

export interface OptionSheetProps<Value extends OptionValue> extends Omit<
  SheetProps,
  'layout' | 'children'
> {
  options: readonly Option<Value>[];
  value?: Value;
  /** Called after `onClose`. */
  onSelect(value: NoInfer<Value>): void;
}

export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function handleSelect(selectedValue: Value) {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet {...sheetProps} layout="fixed">
      <OptionList options={options} value={value} onSelect={handleSelect} />
    </Sheet>
  );
}
