import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';

/** The largest box with the photo's aspect ratio, so that the viewfinder shows exactly what is captured. */
export function CameraFrame({
  isLandscape,
  children,
}: {
  isLandscape: boolean;
  children: ReactNode;
}) {
  const { colors } = useTheme();
  const [area, setArea] = useState({ width: 0, height: 0 });
  const aspectRatio = isLandscape ? 4 / 3 : 3 / 4;
  const width = Math.min(area.width, area.height * aspectRatio);
  return (
    <View
      style={styles.area}
      onLayout={event => setArea(event.nativeEvent.layout)}
    >
      <View
        style={[
          styles.frame,
          { width, height: width / aspectRatio, backgroundColor: colors.card },
        ]}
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
