import { StackActions, useNavigation } from '@react-navigation/native';

import { usePreferences } from '@/context/PreferencesContext';

import { useAccessGate } from '../data/useAccess';

/**
 * Returns a function that plays a practice clip, after the purchase and the tutorial if they are
 * due. With `replace`, the player takes the current screen's position in the stack.
 */
export function usePlayClip({ replace = false } = {}): (clipId: string) => void {
  const navigation = useNavigation();
  const { hasSeenHazardTutorial } = usePreferences();
  const { openWithAccess } = useAccessGate();
  const routeName = hasSeenHazardTutorial ? 'HazardPlayer' : 'HazardTutorial';

  return function playClip(clipId) {
    openWithAccess({ kind: 'hazard', refId: clipId }, () => {
      if (replace) navigation.dispatch(StackActions.replace(routeName, { clipId }));
      else navigation.navigate(routeName, { clipId });
    });
  };
}
