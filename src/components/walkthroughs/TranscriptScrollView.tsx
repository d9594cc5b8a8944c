import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { spacing } from '../../theme';

const END_THRESHOLD = 80;

/** Scrolls to the end when the content grows or the keyboard opens, unless the user has scrolled away from it. */
export function TranscriptScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const isAtEndRef = useRef(true);

  function handleResize() {
    if (isAtEndRef.current) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  function handleDragStart() {
    isAtEndRef.current = false;
  }

  function handleScrollEnd(event: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = event.nativeEvent;
    const visibleEnd = contentOffset.y + layoutMeasurement.height;
    isAtEndRef.current = contentSize.height - visibleEnd < END_THRESHOLD;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={handleResize}
      onContentSizeChange={handleResize}
      onScrollBeginDrag={handleDragStart}
      onScrollEndDrag={handleScrollEnd}
      onMomentumScrollEnd={handleScrollEnd}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});
