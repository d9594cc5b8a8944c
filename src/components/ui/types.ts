import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Tone } from '../../theme';

export type IconComponent = LucideIcon;

export interface Action {
  label: string;
  icon?: IconComponent;
  onPress(): void;
}

export type OptionValue = string | number | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces the icon well in a sheet, for an avatar or a thumbnail. */
  leading?: ReactNode;
}
