import { Stack, type ScreenPaths } from '@/app/navigation/stack';

import { ChecklistScreen } from './ChecklistScreen';
import { ContactScreen } from './ContactScreen';
import { GuideScreen } from './GuideScreen';
import { RoadSignsScreen } from './RoadSignsScreen';
import { UsefulInformationScreen } from './UsefulInformationScreen';

export type InformationParamList = {
  UsefulInformation: undefined;
  Checklist: undefined;
  Guide: { guideId: string };
  Contact: undefined;
  RoadSigns: undefined;
};

export const informationPaths: ScreenPaths = {
  UsefulInformation: 'information',
  Checklist: 'checklist',
  Guide: 'guides/:guideId',
  Contact: 'contact',
  RoadSigns: 'signs',
};

export const informationScreens = (
  <>
    <Stack.Screen name="UsefulInformation" getComponent={() => UsefulInformationScreen} />
    <Stack.Screen name="Checklist" getComponent={() => ChecklistScreen} />
    <Stack.Screen name="Guide" getComponent={() => GuideScreen} />
    <Stack.Screen name="Contact" getComponent={() => ContactScreen} />
    <Stack.Screen name="RoadSigns" getComponent={() => RoadSignsScreen} />
  </>
);
