import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';

interface SheetScrollViewProps {
  children: ReactNode;
}

/** The keyboard shrinks a tall sheet, so this scrolls the focused input back into view. */
export function SheetScrollView({ children }: SheetScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const bodyRef = useRef<View>(null);
  const viewportHeight = useRef(0);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !bodyRef.current) {
        return;
      }
      input.measureLayout(bodyRef.current, (_x, y, _width, height) => {
        const overflow = y + height + spacing.xxl - viewportHeight.current;
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, Math.min(y, overflow)),
        });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={event => {
        viewportHeight.current = event.nativeEvent.layout.height;
      }}
      style={styles.scrollView}
    >
      <View ref={bodyRef} collapsable={false} style={styles.body}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  body: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
