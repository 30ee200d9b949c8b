import type {NavigatorScreenParams} from '@react-navigation/native';
import type {StackScreenProps} from '@react-navigation/stack';

export type TabParams = {
  Today: undefined;
  Messages: undefined;
  Account: undefined;
};

export type SignedInParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Route: {routeId: string};
  Stop: {stopId: string};
  Completion: {stopId: string};
  Signing: {stopId: string};
  Thread: {threadId: string};
  Consent: undefined;
};

export type ScreenProps<Name extends keyof SignedInParams> = StackScreenProps<
  SignedInParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    /** Types every `useNavigation()`. */
    interface RootParamList extends SignedInParams {}
  }
}
