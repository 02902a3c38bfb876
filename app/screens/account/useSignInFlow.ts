import { StackActions, useNavigation } from '@react-navigation/native';

import { useSessionStart, type SessionStart } from '@/hooks/account/useSessionStart';

const FLOW_ROUTE_NAMES: string[] = ['SignIn', 'SignUp', 'ForgotPassword', 'ResetPassword'];

/** As `useSessionStart`, and then returns to the screen that opened the first form. */
export function useSignInFlow(): SessionStart {
  const navigation = useNavigation();
  return useSessionStart(() => {
    const routes = navigation.getState()?.routes ?? [];
    const flowRoutes = routes.filter((route) => FLOW_ROUTE_NAMES.includes(route.name));
    navigation.dispatch(StackActions.pop(flowRoutes.length));
  });
}
