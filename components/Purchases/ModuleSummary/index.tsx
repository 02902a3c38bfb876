import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BusIllustration } from '@/components/Brand/BusIllustration';
import { Icon } from '@/components/Icon';
import { SPACING } from '@/constants/layout';
import { TYPE_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

export interface ModuleSummaryProps {
  title: string;
  contents: string[];
  /** Who made the content. */
  provenance: string;
}

export function ModuleSummary({ title, contents, provenance }: ModuleSummaryProps) {
  const { isStacked, textScale } = useTheme();
  return (
    <>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="headline" style={styles.text}>
          {title}
        </AppText>
        {!isStacked && <BusIllustration width={100} />}
      </View>
      {contents.map((item) => (
        <View key={item} style={styles.item}>
          <View style={[styles.tick, { height: TYPE_SCALE.body.lineHeight * textScale }]}>
            <Icon name="check-circle" color="primary" />
          </View>
          <AppText style={styles.text}>{item}</AppText>
        </View>
      ))}
      <AppText variant="secondary" color="textMuted">
        {provenance}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  item: { flexDirection: 'row', gap: SPACING.md },
  tick: { justifyContent: 'center' },
  text: { flex: 1 },
});
