import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Badge } from '@/components/Indicators/Badge';
import { Card } from '@/components/Layout/Card';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import type { ClipSummary } from '@/domain/content/catalogue';
import { MAX_HAZARD_SCORE } from '@/domain/hazard/scoring';

import { ClipThumbnail } from '../ClipThumbnail';
import { ScoreMeter } from '../ScoreMeter';

export interface ClipTileProps {
  clip: ClipSummary;
  /** Such as "Clip 3". */
  label: string;
  bestScore: number | null;
  isLocked: boolean;
  hasFreeBadge: boolean;
  onPress(): void;
}

export function ClipTile(props: ClipTileProps) {
  const { clip, label, bestScore, isLocked, hasFreeBadge, onPress } = props;
  const styles = useStyles();
  const spokenParts = [
    label,
    clip.title,
    hasFreeBadge && 'Free',
    isLocked && 'Locked',
    bestScore !== null && `Best score ${bestScore} out of ${MAX_HAZARD_SCORE}`,
  ];

  return (
    <Card aria-label={spokenParts.filter(Boolean).join(', ')} onPress={onPress} style={styles.tile}>
      <ClipThumbnail clip={clip} style={styles.picture}>
        {hasFreeBadge && <Badge label="Free" />}
        <View style={[styles.action, isLocked && styles.lockedAction]}>
          <Icon
            name={isLocked ? 'lock' : 'play'}
            size={14}
            color={isLocked ? 'onVideo' : 'video'}
          />
        </View>
      </ClipThumbnail>
      <View style={styles.text}>
        <View style={styles.labelLine}>
          <AppText variant="label" color="textMuted">
            {label}
          </AppText>
          {bestScore !== null && <ScoreMeter score={bestScore} />}
        </View>
        <AppText variant="secondaryStrong">{clip.title}</AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  picture: { width: '100%', alignItems: 'flex-start', padding: SPACING.sm },
  action: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onVideo,
  },
  lockedAction: { backgroundColor: colors.videoScrim },
  text: { gap: 2, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
