import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CounterId, Stage } from '@/lib/umrah/stage';

export type AdhkarTabParamList = { Morning: undefined; Evening: undefined };

export type MainTabParamList = {
  Home: undefined;
  UmrahGuide: undefined;
  PrayerTimes: undefined;
  Adhkar: NavigatorScreenParams<AdhkarTabParamList> | undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Cities: undefined;
  MainTabs: NavigatorScreenParams<MainTabParamList> | undefined;
  StageDetail: { stage: Stage };
  RoundsCounter: { stage: 'tawaf' | 'sai' };
  VoluntaryTawaf: undefined;
  UmrahCompletion: undefined;
  UmrahHistory: undefined;
  Prohibitions: undefined;
  WhatIf: { counter?: CounterId } | undefined;
  Miqat: undefined;
  PersonalSupplications: undefined;
  MonthTimetable: undefined;
  CalculationSettings: undefined;
  Qibla: undefined;
  Tasbih: undefined;
  TasbihHistory: undefined;
  Settings: undefined;
  About: undefined;
  AlertStatus: undefined;
  WidgetGallery: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // Types the routes of useNavigation().
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
