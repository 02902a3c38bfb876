import { StackActions, useNavigation } from '@react-navigation/native';

import { ActionButton } from '@/components/Buttons/ActionButton';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';

/** Shown for an unknown link, and by any screen whose id names nothing. */
export function NotFoundScreen() {
  const navigation = useNavigation();
  const goHome = () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
  return (
    <Screen>
      <ScreenHeader title="Not found" />
      <ScreenBody>
        <EmptyState
          title="We couldn't find that"
          message="The link may be out of date, or the item may have been removed."
        >
          <ActionButton label="Go to Home" onPress={goHome} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
