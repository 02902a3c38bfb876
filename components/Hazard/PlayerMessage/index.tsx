import { Image } from 'expo-image';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { useAnnouncement } from '@/components/Feedback/useAnnouncement';
import { Card } from '@/components/Layout/Card';
import { getBundledAsset } from '@/components/Pictures/bundledAsset';
import { SPACING } from '@/constants/layout';
import type { ClipSummary } from '@/domain/content/catalogue';

export interface PlayerMessageProps {
  clip: ClipSummary;
  title: string;
  message: string;
  actionLabel: string;
  onAction(): void;
}

/** Replaces a clip that has stopped. The stopped frame is not shown: it could reveal the hazard. */
export function PlayerMessage({ clip, title, message, actionLabel, onAction }: PlayerMessageProps) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <>
      <Image
        source={getBundledAsset(clip.thumbnailAsset)}
        accessibilityLabel=""
        blurRadius={12}
        style={styles.backdrop}
      />
      <ScrollView contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          <AppText role="heading" variant="question" align="center">
            {title}
          </AppText>
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
          <View style={styles.action}>
            <ActionButton label={actionLabel} icon="rotate-ccw" onPress={onAction} />
          </View>
        </Card>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, opacity: 0.45 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  card: { width: '100%', maxWidth: 400, padding: SPACING.xl },
  action: { marginTop: SPACING.sm },
});
