import {
  MAX_QUANTITY,
  type InventoryItem,
} from '@siteroll/core/contracts/inventory';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useInventoryActions } from '../../hooks/inventory/useInventoryActions';
import { Stepper } from '../ui';

interface QuantityStepperProps {
  item: InventoryItem;
  isLarge?: boolean;
  onStep?(): void;
  onPressValue(): void;
}

export function QuantityStepper({
  item,
  onStep,
  ...stepperProps
}: QuantityStepperProps) {
  const { adjustQuantity } = useInventoryActions();
  const showError = useErrorToast();

  function handleStep(delta: number) {
    onStep?.();
    adjustQuantity(item, delta).catch(showError);
  }

  return (
    <Stepper
      {...stepperProps}
      label={item.name}
      value={item.qty}
      maximum={MAX_QUANTITY}
      onStep={handleStep}
    />
  );
}
