import { useState } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/Feedback/Notice';
import { ToggleRow } from '@/components/Form/ToggleRow';
import { AccordionRow } from '@/components/List/AccordionRow';
import { RowGroup } from '@/components/List/RowGroup';
import { SpeechUnavailableNotice } from '@/components/Speech/SpeechUnavailableNotice';
import { Transcript } from '@/components/Study/Transcript';
import { VideoPoster } from '@/components/Study/VideoPoster';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePreferences, useUpdatePreferences } from '@/context/PreferencesContext';
import { createThemedStyles } from '@/context/ThemeContext';
import type { ExplainerVideo } from '@/domain/content/article';
import { getVoiceAvailability, useVoice } from '@/hooks/speech/useVoice';

import { ExplainerPlayer } from './ExplainerPlayer';

export function VideoSection({ video }: { video: ExplainerVideo }) {
  const styles = useStyles();
  const availability = getVoiceAvailability(useVoice());
  const { videoNarrationEnabled } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  // No player exists until it is asked for, so that reading a topic holds no video decoder.
  const [state, setState] = useState<'idle' | 'started' | 'failed'>('idle');

  return (
    <View style={styles.section}>
      <View style={styles.frame}>
        {state === 'started' ? (
          <ExplainerPlayer video={video} onError={() => setState('failed')} />
        ) : (
          <VideoPoster video={video} onPlay={() => setState('started')} />
        )}
      </View>
      {state === 'failed' && (
        <Notice
          tone="danger"
          icon="alert-circle"
          message="This video wouldn't play. Try again, or read the transcript."
          isAnnounced
        />
      )}
      <RowGroup>
        {availability === 'available' && (
          <ToggleRow
            icon="volume-2"
            title="Read captions aloud"
            value={videoNarrationEnabled}
            onChange={(isEnabled) => updatePreferences({ videoNarrationEnabled: isEnabled })}
          />
        )}
        <AccordionRow icon="align-left" title="Transcript">
          <Transcript captions={video.captions} />
        </AccordionRow>
      </RowGroup>
      <SpeechUnavailableNotice readAloud={{ availability }} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: SPACING.sm, marginBottom: SPACING.sm },
  frame: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    backgroundColor: colors.pictureSurface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
  },
}));
