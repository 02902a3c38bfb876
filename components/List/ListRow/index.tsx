import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Buttons/Touchable';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { getPercentageTone } from '@/components/Indicators/percentageTone';
import { ProgressBar } from '@/components/Indicators/ProgressBar';
import { TONE_COLORS, type Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

export interface ListRowProps {
  title: string;
  /** A short muted note at the end of the title's line. */
  titleNote?: string;
  subtitle?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Drawn in place of the icon. */
  leading?: ReactNode;
  /** Adds a score and its bar. */
  percentage?: number | null;
  /** Drawn in place of the chevron. */
  trailing?: ReactNode;
  isLocked?: boolean;
  titleLineLimit?: number;
  onPress?(): void;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, iconTone, leading, trailing, isLocked, onPress } = props;
  const { isStacked } = useTheme();
  const percentage = props.percentage ?? null;
  const tone = getPercentageTone(percentage ?? 0);
  const hasChevron = onPress && !isLocked && !trailing && percentage === null;

  const content = (
    <>
      {leading ?? (icon && !isStacked && <IconTile name={icon} tone={iconTone} />)}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="rowTitle" numberOfLines={props.titleLineLimit} style={styles.title}>
            {title}
          </AppText>
          {props.titleNote !== undefined && (
            <AppText variant="secondary" color="textMuted" maxScale={1.4} tabular>
              {props.titleNote}
            </AppText>
          )}
          {percentage !== null && (
            <AppText variant="rowTitle" color={TONE_COLORS[tone].text} tabular>
              {percentage}%
            </AppText>
          )}
        </View>
        {percentage !== null && (
          <ProgressBar fraction={percentage / 100} tone={tone} style={styles.bar} />
        )}
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {isStacked && trailing && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isStacked && trailing}
      {isLocked && (
        // A layout-only view is flattened away on a phone, and its label with it.
        <View role="img" aria-label="Locked" collapsable={false}>
          <Icon name="lock" size={18} color="textMuted" />
        </View>
      )}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  bar: { marginVertical: 3 },
  stackedTrailing: { alignItems: 'flex-start', marginTop: SPACING.xs },
});
