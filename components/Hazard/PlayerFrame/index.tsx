import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/Buttons/IconButton';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

export interface PlayerFrameProps {
  onClose(): void;
  children?: ReactNode;
}

/** The black full screen around a scored clip. It hides the status bar and prevents sleep. */
export function PlayerFrame({ onClose, children }: PlayerFrameProps) {
  const styles = useStyles();
  const { top, left } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  // Deactivation rejects where Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View style={styles.frame}>
      {isFocused && <StatusBar hidden />}
      {children}
      <View
        style={[styles.close, { top: Math.max(top, SPACING.md), left: Math.max(left, SPACING.md) }]}
      >
        <IconButton icon="x" label="Close" color="onVideo" onPress={onClose} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.video },
  close: { position: 'absolute', borderRadius: RADIUS.pill, backgroundColor: colors.videoScrim },
}));
