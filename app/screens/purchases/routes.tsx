import { Stack, type ScreenPaths } from '@/app/navigation/stack';

import { RestorePurchasesScreen } from './RestorePurchasesScreen';

export type PurchaseParamList = {
  RestorePurchases: undefined;
};

export const purchasePaths: ScreenPaths = {
  RestorePurchases: 'restore-purchases',
};

export const purchaseScreens = (
  <Stack.Screen name="RestorePurchases" getComponent={() => RestorePurchasesScreen} />
);
