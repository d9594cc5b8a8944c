import type { ModuleKey } from '@siteroll/core/access/modules';
import Plus from 'lucide-react-native/icons/plus';
import type { Action } from '../../components/ui';
import { usePermission } from './usePermission';

/** The props of an Add button, or undefined when the user may not write to `module`. */
export function useAddAction(
  module: ModuleKey,
  label: string,
  onPress: () => void,
): Required<Action> | undefined {
  return usePermission(module, 'write')
    ? { icon: Plus, label, onPress }
    : undefined;
}
