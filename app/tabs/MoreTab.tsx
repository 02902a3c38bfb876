import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Card } from '@/components/Layout/Card';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { TabHeader } from '@/components/Layout/TabHeader';
import { TileRow } from '@/components/Layout/TileRow';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { NO_PASS_GUARANTEE } from '@/domain/content/provenance';

import { AccountRow } from '../screens/account/AccountRow';

const TILE_ROWS = [
  [
    { title: 'Study', icon: 'book-open', screen: 'Study' },
    { title: 'Useful information', icon: 'info', screen: 'UsefulInformation' },
  ],
  [
    { title: 'Progress', icon: 'trending-up', screen: 'Progress' },
    { title: 'Road signs', icon: 'octagon', screen: 'RoadSigns' },
  ],
  [
    { title: 'Restore purchases', icon: 'rotate-ccw', screen: 'RestorePurchases' },
    { title: 'Contact', icon: 'mail', screen: 'Contact' },
  ],
  [
    { title: 'Settings', icon: 'settings', screen: 'Settings' },
    { title: 'About and privacy', icon: 'shield', screen: 'About' },
  ],
] as const;

export function MoreTab() {
  const navigation = useNavigation();
  const { isStacked } = useTheme();
  return (
    <Screen>
      <ScreenBody>
        <TabHeader title="More" />
        <AccountRow />
        {TILE_ROWS.map((tiles) => (
          <TileRow key={tiles[0].screen}>
            {tiles.map(({ title, icon, screen }) => (
              <Card
                key={screen}
                onPress={() => navigation.navigate(screen)}
                style={isStacked ? styles.stackedTile : styles.tile}
              >
                <IconTile name={icon} />
                <AppText
                  variant="bodyStrong"
                  align={isStacked ? 'left' : 'center'}
                  style={styles.title}
                >
                  {title}
                </AppText>
              </Card>
            ))}
          </TileRow>
        ))}
        <AppText variant="secondary" color="textMuted" align="center">
          {NO_PASS_GUARANTEE}
        </AppText>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', paddingHorizontal: SPACING.sm },
  stackedTile: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flexShrink: 1 },
});
