import { StyleSheet } from 'react-native';
import { Badge } from './Badge';
import type { IconComponent } from './types';

const INSET = 6;

interface OverlayBadgeProps {
  label: string;
  icon?: IconComponent;
  corner?: 'topLeft' | 'topRight' | 'bottomLeft' | 'bottomRight';
}

/** A badge positioned in a corner of its parent, which holds a photo. */
export function OverlayBadge({
  label,
  icon,
  corner = 'bottomLeft',
}: OverlayBadgeProps) {
  return (
    <Badge
      label={label}
      icon={icon}
      tone="overlay"
      style={[styles.badge, styles[corner]]}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: INSET,
    right: INSET,
    pointerEvents: 'none',
  },
  topLeft: { top: INSET },
  topRight: { top: INSET, justifyContent: 'flex-end' },
  bottomLeft: { bottom: INSET },
  bottomRight: { bottom: INSET, justifyContent: 'flex-end' },
});
