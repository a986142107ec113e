import type { LoanTab } from '@folds/contract';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

type ById = { id: string };

export type TabParams = {
  Home: undefined;
  Loans: { tab?: LoanTab } | undefined;
  Items: undefined;
  Settings: undefined;
};

/** Every screen and what it takes. `app/linking.ts` gives each its address. */
export type StackParams = {
  SignIn: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Inbox: undefined;
  Join: { code?: string } | undefined;
  Fold: ById;
  FoldSettings: ById;
  Invite: ById;
  ShareItems: { foldId: string };
  NewItem: { foldId?: string } | undefined;
  EditItem: ById;
  Item: ById;
  Loan: ById;
  NewIncident: { loanId: string };
  Incident: ById;
  Trips: undefined;
  Trip: ById;
  TripAdd: ById;
  EditProfile: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how `useNavigation` gets its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

/** For navigating from outside any screen, as when an alert is tapped. */
export const navigationRef = createNavigationContainerRef<StackParams>();
