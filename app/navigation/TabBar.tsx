import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Buttons/Touchable';
import { Icon, type IconName } from '@/components/Icon';
import { COLUMN_MAX_WIDTH, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { useHaptics } from '@/hooks/useHaptics';

import type { TabParamList } from './stack';

const TAB_APPEARANCES: Record<keyof TabParamList, { label: string; icon: IconName }> = {
  Home: { label: 'Home', icon: 'home' },
  Theory: { label: 'Theory', icon: 'check-square' },
  Hazard: { label: 'Hazard', icon: 'alert-triangle' },
  CaseStudies: { label: 'Case Studies', icon: 'clipboard' },
  More: { label: 'More', icon: 'grid' },
};

/** iOS has no trait for a tab, so VoiceOver would read one as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const playHaptic = useHaptics();

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { label, icon } = TAB_APPEARANCES[route.name as keyof TabParamList];
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textMuted';

          function selectTab() {
            playHaptic('selection');
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name);
          }

          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={selectTab}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={icon} size={22} color={color} />
              <AppText variant="tab" color={color} numberOfLines={1}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingTop: 6,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tabs: {
    width: '100%',
    maxWidth: COLUMN_MAX_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
  },
  tab: {
    flexGrow: 1,
    minWidth: 48,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: 14,
  },
  selectedTab: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
}));
