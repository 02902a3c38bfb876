export const SIGN_CATEGORY_TITLES = {
  'bus-limits': 'Size and weight limits',
  'bus-lanes': 'Bus lanes and stops',
  orders: 'Orders',
  warnings: 'Warnings',
  'level-crossings': 'Level crossings and trams',
  information: 'Information',
  motorway: 'Motorways',
  'road-works': 'Road works',
  markings: 'Road markings',
} as const;

export type SignCategory = keyof typeof SIGN_CATEGORY_TITLES;

export interface RoadSign {
  id: string;
  category: SignCategory;
  name: string;
  meaning: string;
  imageAsset: string;
}
