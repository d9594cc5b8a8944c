import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFittedSize } from '../../hooks/photos/useFittedSize';
import { useTheme } from '../../theme';

interface CameraFrameProps {
  isLandscape: boolean;
  children: ReactNode;
}

/** The largest box with the photo's aspect ratio, so that the viewfinder shows exactly what is captured. */
export function CameraFrame({ isLandscape, children }: CameraFrameProps) {
  const { colors } = useTheme();
  const { displaySize, handleAreaLayout } = useFittedSize(
    isLandscape ? { width: 4, height: 3 } : { width: 3, height: 4 },
  );
  return (
    <View style={styles.area} onLayout={handleAreaLayout}>
      <View
        style={[styles.frame, displaySize, { backgroundColor: colors.card }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', overflow: 'hidden' },
});
