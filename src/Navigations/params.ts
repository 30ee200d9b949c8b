import type {NavigatorScreenParams} from '@react-navigation/native';
import type {StackScreenProps} from '@react-navigation/stack';

export type SignedOutParams = {
  Email: undefined;
  /** `resendAt` is when another code may be asked for. */
  Code: {email: string; resendAt: number};
};

export type TabParams = {
  Today: undefined;
  Messages: undefined;
  Account: undefined;
};

export type SignedInParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Route: {routeId: string};
  /** `cannotComplete` opens the reason picker of an arrived stop. */
  Stop: {stopId: string; cannotComplete?: boolean};
  Completion: {stopId: string};
  Signing: {stopId: string};
  Proof: {completionId: string};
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
