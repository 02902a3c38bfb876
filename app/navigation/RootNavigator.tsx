import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';

import { useTheme } from '@/context/ThemeContext';
import { useExpiredMockSubmission } from '@/hooks/quiz/useExpiredMockSubmission';

import { LINKING } from './linking';
import { getScreenOrientation } from './screenOrientation';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';
import { accountScreens } from '../screens/account/routes';
import { caseScreens } from '../screens/cases/routes';
import { customPracticeScreens } from '../screens/customPractice/routes';
import { NotFoundScreen } from '../screens/errors/NotFoundScreen';
import { hazardScreens } from '../screens/hazard/routes';
import { informationScreens } from '../screens/information/routes';
import { planScreens } from '../screens/plan/routes';
import { progressScreens } from '../screens/progress/routes';
import { PurchaseSheetProvider } from '../screens/purchases/PurchaseSheetProvider';
import { purchaseScreens } from '../screens/purchases/routes';
import { quizScreens } from '../screens/quiz/routes';
import { searchScreens } from '../screens/search/routes';
import { settingsScreens } from '../screens/settings/routes';
import { studyScreens } from '../screens/study/routes';

export interface RootNavigatorProps {
  onReady(): void;
  children?: ReactNode;
}

export function RootNavigator({ onReady, children }: RootNavigatorProps) {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  useExpiredMockSubmission();

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <NavigationContainer
      linking={LINKING}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ formatter: () => 'Nearside' }}
      onReady={onReady}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <PurchaseSheetProvider>
        <Stack.Navigator
          screenOptions={() => ({
            headerShown: false,
            orientation: getScreenOrientation('portrait_up'),
          })}
        >
          <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
          {quizScreens}
          {caseScreens}
          {hazardScreens}
          {searchScreens}
          {customPracticeScreens}
          {planScreens}
          {progressScreens}
          {studyScreens}
          {informationScreens}
          {accountScreens}
          {purchaseScreens}
          {settingsScreens}
          <Stack.Screen name="NotFound" getComponent={() => NotFoundScreen} />
        </Stack.Navigator>
        {children}
      </PurchaseSheetProvider>
    </NavigationContainer>
  );
}
