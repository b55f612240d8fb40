import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {
  type CompositeScreenProps,
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type {StackNavigationProp, StackScreenProps} from '@react-navigation/stack';

export type SignInParams = {
  SignIn: undefined;
  Code: {contact: string};
};

export type TabParams = {
  Sites: undefined;
  /** With a `siteId`, the wallet opens ready to top that site up. */
  Tokens: {siteId?: string} | undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SiteMap: {siteId: string};
  SiteForm: {siteId?: string; parentSiteId?: string} | undefined;
  Pending: {siteId: string};
  Groups: {siteId: string};
  GroupForm: {siteId: string; groupId?: string; memberIds?: string[]};
  Log: {siteId: string};
  Profile: undefined;
  BlockedSites: undefined;
  PretendLocation: undefined;
  RadioCheck: undefined;
  SitePlan: {siteId: string};
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<StackParams>
>;

export const useAppNavigation = (): StackNavigationProp<StackParams> =>
  useNavigation<StackNavigationProp<StackParams>>();
