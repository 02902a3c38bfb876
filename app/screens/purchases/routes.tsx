import type { ScreenPaths } from '@/app/navigation/stack';

export type PurchaseParamList = {
  RestorePurchases: undefined;
};

export const purchasePaths: ScreenPaths = {};

export const purchaseScreens = <></>;
