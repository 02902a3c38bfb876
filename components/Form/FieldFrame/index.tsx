import { useContext, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useAnnouncement } from '@/components/Feedback/useAnnouncement';
import { Icon } from '@/components/Icon';
import { SPACING } from '@/constants/layout';

import { FieldFocusContext } from '../FormBody/FieldFocusContext';

export interface FieldFrameProps {
  label: string;
  error?: string;
  isFocused: boolean;
  /** Drawn below the error, and kept above the keyboard with the field. */
  hint?: ReactNode;
  children: ReactNode;
}

/** The label, error and hint around an input. The input carries the label for a screen reader. */
export function FieldFrame({ label, error, isFocused, hint, children }: FieldFrameProps) {
  const frameRef = useRef<View>(null);
  const reportFocus = useEffectEvent(useContext(FieldFocusContext));
  useAnnouncement(error ?? null);

  useEffect(() => {
    if (!isFocused) return;
    reportFocus(frameRef.current);
    return () => reportFocus(null);
  }, [isFocused, error]);

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      <AppText variant="secondaryStrong" aria-hidden>
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <View style={styles.error}>
          <Icon name="alert-circle" size={16} color="danger" />
          <AppText variant="secondary" color="danger" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      )}
      {typeof hint === 'string' ? (
        <AppText variant="secondary" color="textMuted">
          {hint}
        </AppText>
      ) : (
        hint
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.sm },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  errorText: { flex: 1 },
});
