import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { AppText } from '@/components/AppText';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { ClipThumbnail } from '@/components/Hazard/ClipThumbnail';
import { FlagMarker } from '@/components/Hazard/FlagMarker';
import { ScoringBands } from '@/components/Hazard/ScoringBands';
import { Card } from '@/components/Layout/Card';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenFooter } from '@/components/Layout/ScreenFooter';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { RADIUS, SPACING } from '@/constants/layout';
import { useUpdatePreferences } from '@/context/PreferencesContext';
import { useContent } from '@/context/StorageContext';
import { createThemedStyles } from '@/context/ThemeContext';
import { CLICK_LIMIT_RULE } from '@/domain/hazard/coaching';

export function HazardTutorialScreen({ route, navigation }: ScreenProps<'HazardTutorial'>) {
  const clipId = route.params?.clipId;
  const styles = useStyles();
  const [firstClip] = useContent().clips;
  const updatePreferences = useUpdatePreferences();

  function finishTutorial() {
    updatePreferences({ hasSeenHazardTutorial: true });
    if (clipId) navigation.replace('HazardPlayer', { clipId });
    else navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title="How it works" />
      <ScreenBody>
        <TutorialStep
          title="Tap when a hazard develops"
          text="That's anything that starts to make you change speed or direction. Tap anywhere on the screen, and a flag shows that it counted."
        >
          {firstClip && (
            <ClipThumbnail clip={firstClip} style={styles.picture}>
              <View style={styles.flags}>
                <FlagMarker size={20} color="videoFlag" />
              </View>
            </ClipThumbnail>
          )}
        </TutorialStep>
        <TutorialStep
          title="The sooner, the higher"
          text="Your first tap after it starts to develop scores from 5 down to 1. If you think you were early, tap once more."
        >
          <View aria-hidden>
            <ScoringBands style={styles.bands} />
          </View>
        </TutorialStep>
        <TutorialStep
          title="Don't keep tapping"
          text={`${CLICK_LIMIT_RULE} The real test also gives 0 for clicking in a pattern.`}
        />
      </ScreenBody>
      <ScreenFooter
        primary={<ActionButton label={clipId ? 'Start clip' : 'Got it'} onPress={finishTutorial} />}
      />
    </Screen>
  );
}

interface TutorialStepProps {
  title: string;
  text: string;
  /** A picture, drawn above the title. */
  children?: ReactNode;
}

function TutorialStep({ title, text, children }: TutorialStepProps) {
  return (
    <Card>
      {children}
      <AppText role="heading" aria-level={2} variant="heading">
        {title}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {text}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picture: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  flags: {
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    backgroundColor: colors.videoScrim,
  },
  bands: { height: 36, marginBottom: SPACING.xs, borderRadius: SPACING.sm },
}));
