import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { TONE_COLORS, type Tone } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

export interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ name, tone = 'primary', size = 40 }: IconTileProps) {
  const { colors } = useTheme();
  const { surface, text } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[surface] }]}>
      <Icon name={name} color={text} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
