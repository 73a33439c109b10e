import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationOptions, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountParams } from './routes/account';
import type { ContestsParams } from './routes/contests';
import type { DiscoverParams } from './routes/discover';
import type { LaneParams } from './routes/lane';
import type { LightshowParams } from './routes/lightshow';
import type { NightParams } from './routes/night';
import type { OffersParams } from './routes/offers';
import type { OrderingParams } from './routes/ordering';
import type { PhotosParams } from './routes/photos';
import type { QuizParams } from './routes/quiz';

export type TabParams = {
  Home: undefined;
  Events: undefined;
  Shop: { offerId?: string } | undefined;
  Discover: undefined;
  Account: undefined;
};

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & OrderingParams &
  NightParams &
  LaneParams &
  OffersParams &
  QuizParams &
  AccountParams &
  ContestsParams &
  DiscoverParams &
  LightshowParams &
  PhotosParams;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<RootParams>
>;

/** One area's pushed screens. `path` is the link: `arena://<path>` on a phone, and `/app/<path>` on the web. */
export type Routes<Params> = {
  [Name in keyof Params & keyof RootParams]: {
    component: ComponentType<ScreenProps<Name>>;
    path: string;
    options: NativeStackNavigationOptions;
  };
};

// Gives `useNavigation()` its types.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
