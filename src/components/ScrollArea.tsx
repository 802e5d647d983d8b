import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  TextInput,
  View,
  type ViewStyle,
} from 'react-native';

/** Room below a focused field for its hint or error. */
const FIELD_MARGIN = 48;

interface ScrollAreaProps extends Pick<
  ScrollViewProps,
  'children' | 'refreshControl' | 'alwaysBounceVertical'
> {
  contentStyle: StyleProp<ViewStyle>;
}

/** A scroll view that keeps its focused field visible when the keyboard reduces its height. */
export function ScrollArea({
  contentStyle,
  children,
  ...scrollProps
}: ScrollAreaProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealFocusedField = useCallback(() => {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    // The callback does not run for a field outside this scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = top + height + FIELD_MARGIN - viewportRef.current.height;
        if (minOffset > viewportRef.current.offset) scrollRef.current?.scrollTo({ y: minOffset });
      },
    );
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedField);
    return () => subscription.remove();
  }, [revealFocusedField]);

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealFocusedField();
      }}
      contentContainerStyle={styles.content}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
