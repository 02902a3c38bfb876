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
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </>
);
