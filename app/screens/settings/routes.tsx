import { Stack, type ScreenPaths } from '@/app/navigation/stack';

import { AboutScreen } from './AboutScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParamList = {
  Settings: undefined;
  About: undefined;
};

export const settingsPaths: ScreenPaths = {
  Settings: 'settings',
  About: 'about',
};

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
    <Stack.Screen name="About" getComponent={() => AboutScreen} />
  </>
);
