import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { createStack } from './create-stack';

export type RootParams = {
  Welcome: undefined;
  Home: undefined;
  /** `again` names a withdrawn gift to start from. */
  NewGift: { again: string } | undefined;
  EditGift: { id: string };
  Gift: { id: string; justPublished?: boolean };
  Campaigns: undefined;
  NewCampaign: undefined;
  EditCampaign: { id: string };
  /** `donate` names the item whose sheet it opens with. */
  Campaign: { id: string; donate?: string };
  Matches: { id: string };
  Messages: undefined;
  Thread: { id: string };
  Profile: undefined;
  Notifications: undefined;
  Decisions: undefined;
  Moderation: undefined;
  Suspended: undefined;
  Forgot: undefined;
  Reset: { token?: string } | undefined;
  ConfirmEmail: { token?: string } | undefined;
  Unsubscribe: { token?: string } | undefined;
  Legal: undefined;
  Notice: { link?: string } | undefined;
};

export const Stack = createStack<RootParams>();

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
