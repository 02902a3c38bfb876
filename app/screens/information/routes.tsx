import type { ScreenPaths } from '@/app/navigation/stack';

export type InformationParamList = {
  UsefulInformation: undefined;
  Checklist: undefined;
  Guide: { guideId: string };
  Contact: undefined;
  RoadSigns: undefined;
};

export const informationPaths: ScreenPaths = {};

export const informationScreens = <></>;
