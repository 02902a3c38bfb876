import { BUNDLED_ASSETS } from '@/assets/generated/bundledAssets';

/** Returns Metro's module id for an image or video that the content database names. */
export function getBundledAsset(assetName: string): number {
  const asset = BUNDLED_ASSETS[assetName];
  if (asset === undefined) throw new Error(`Asset ${assetName} is not in this bundle`);
  return asset;
}
