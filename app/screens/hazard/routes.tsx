import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { getScreenOrientation } from '@/app/navigation/screenOrientation';
import { Stack, type ScreenPaths } from '@/app/navigation/stack';

import { HazardMockPlayerScreen } from './HazardMockPlayerScreen';
import { HazardMockScreen } from './HazardMockScreen';
import { HazardMockStartScreen } from './HazardMockStartScreen';
import { HazardPastMocksScreen } from './HazardPastMocksScreen';
import { HazardPlayerScreen } from './HazardPlayerScreen';
import { HazardResultScreen } from './HazardResultScreen';
import { HazardTutorialScreen } from './HazardTutorialScreen';

export type HazardParamList = {
  /** With `clipId`, the tutorial leads on to that clip. */
  HazardTutorial: { clipId?: string } | undefined;
  HazardPlayer: { clipId: string };
  /** `clipIndex` selects one clip of a mock. */
  HazardResult: { attemptId: string; clipIndex?: number };
  HazardMockStart: undefined;
  HazardPastMocks: undefined;
  HazardMock: { attemptId: string };
  HazardMockPlayer: { attemptId: string };
};

export const hazardPaths: ScreenPaths = {
  HazardTutorial: 'hazard/tutorial',
  HazardPlayer: 'hazard/clips/:clipId',
  HazardResult: { path: 'hazard/results/:attemptId', parse: { clipIndex: Number } },
  HazardMockStart: 'hazard/mock',
  HazardPastMocks: 'hazard/past-mocks',
  HazardMock: 'hazard/mocks/:attemptId',
  HazardMockPlayer: 'hazard/mocks/:attemptId/play',
};

function getPlayerOptions(): NativeStackNavigationOptions {
  return {
    orientation: getScreenOrientation('landscape'),
    animation: 'fade',
    // A tap that slides must not become the iOS back swipe.
    gestureEnabled: false,
    autoHideHomeIndicator: true,
    navigationBarHidden: true,
  };
}

export const hazardScreens = (
  <>
    <Stack.Screen name="HazardTutorial" getComponent={() => HazardTutorialScreen} />
    <Stack.Screen
      name="HazardPlayer"
      getComponent={() => HazardPlayerScreen}
      options={getPlayerOptions}
    />
    <Stack.Screen
      name="HazardResult"
      getComponent={() => HazardResultScreen}
      // The full-width back swipe of iOS 26 would take drags from the timeline.
      options={{ fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="HazardMockStart" getComponent={() => HazardMockStartScreen} />
    <Stack.Screen name="HazardPastMocks" getComponent={() => HazardPastMocksScreen} />
    <Stack.Screen name="HazardMock" getComponent={() => HazardMockScreen} />
    <Stack.Screen
      name="HazardMockPlayer"
      getComponent={() => HazardMockPlayerScreen}
      options={getPlayerOptions}
    />
  </>
);
