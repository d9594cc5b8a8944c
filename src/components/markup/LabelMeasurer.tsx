import { StyleSheet, Text, View } from 'react-native';
import {
  MAX_LABEL_LENGTH,
  wrapLabelText,
} from '../../services/markup/labelLayout';
import { fontFamilies } from '../../theme';

const FONT_SIZE = 50;

interface LabelMeasurerProps {
  text: string;
  onMeasure(textWidthEm: number): void;
}

/** Lays out a label's text invisibly, because its SVG background needs an explicit width. */
export function LabelMeasurer({ text, onMeasure }: LabelMeasurerProps) {
  return (
    <View aria-hidden style={styles.container}>
      <Text
        allowFontScaling={false}
        style={styles.text}
        onLayout={event =>
          onMeasure(event.nativeEvent.layout.width / FONT_SIZE)
        }
      >
        {wrapLabelText(text).join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: MAX_LABEL_LENGTH * FONT_SIZE,
    alignItems: 'flex-start',
    opacity: 0,
    pointerEvents: 'none',
  },
  text: { fontFamily: fontFamilies.bold, fontSize: FONT_SIZE },
});
