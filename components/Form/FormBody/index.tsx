import { useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';

import { ScreenBody } from '@/components/Layout/ScreenBody';
import { SPACING } from '@/constants/layout';

import { FieldFocusContext } from './FieldFocusContext';

export interface FormBodyProps {
  /** A `ScreenFooter`, which stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Takes the place of `ScreenBody` and `ScreenFooter` on a screen with text fields. */
export function FormBody({ footer, children }: FormBodyProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function revealFocusedField() {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + SPACING.xl - viewport.height;
      const offset = Math.min(top, Math.max(viewport.offset, minOffset));
      if (offset !== viewport.offset) scrollViewRef.current?.scrollTo({ y: offset });
    });
  }

  function handleFieldFocus(field: View | null) {
    focusedFieldRef.current = field;
    revealFocusedField();
  }

  return (
    // Android draws edge to edge, so there too the keyboard covers the window without resizing it.
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <ScreenBody
        ref={scrollViewRef}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => {
          viewportRef.current.offset = nativeEvent.contentOffset.y;
        }}
        onLayout={({ nativeEvent }) => {
          viewportRef.current.height = nativeEvent.layout.height;
          revealFocusedField();
        }}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <FieldFocusContext value={handleFieldFocus}>{children}</FieldFocusContext>
        </View>
      </ScreenBody>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { gap: SPACING.lg },
});
