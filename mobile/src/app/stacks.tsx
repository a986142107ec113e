import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, type PropsWithChildren } from 'react';

import { useAlerts } from '@/features/notifications/hooks/useAlerts';
import type { StackParams } from '@/services/routes';

import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { EditItemScreen } from './screens/EditItemScreen';
import { EditProfileScreen } from './screens/EditProfileScreen';
import { FoldScreen } from './screens/FoldScreen';
import { FoldSettingsScreen } from './screens/FoldSettingsScreen';
import { InboxScreen } from './screens/InboxScreen';
import { IncidentScreen } from './screens/IncidentScreen';
import { InviteScreen } from './screens/InviteScreen';
import { ItemScreen } from './screens/ItemScreen';
import { JoinScreen } from './screens/JoinScreen';
import { LoanScreen } from './screens/LoanScreen';
import { NewIncidentScreen } from './screens/NewIncidentScreen';
import { NewItemScreen } from './screens/NewItemScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { ProfileSetupScreen } from './screens/ProfileSetupScreen';
import { ShareItemsScreen } from './screens/ShareItemsScreen';
import { SignInScreen } from './screens/SignInScreen';
import { TripAddScreen } from './screens/TripAddScreen';
import { TripScreen } from './screens/TripScreen';
import { TripsScreen } from './screens/TripsScreen';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

// Each screen draws its own header. Its title here is for the browser's tab and history.
const screenOptions = { headerShown: false };

const privacy = (
  <Stack.Screen name="Privacy" component={PrivacyScreen} options={{ title: 'Privacy policy' }} />
);

/** A link can point the front screen at another record, which must start afresh. */
function onePerRecord({ route, children }: PropsWithChildren<{ route: { params?: object } }>) {
  const { id, code } = (route.params ?? {}) as { id?: string; code?: string };
  return <Fragment key={id ?? code}>{children}</Fragment>;
}

export function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
      {privacy}
    </Stack.Navigator>
  );
}

export function SetupStack() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen
        name="ProfileSetup"
        component={ProfileSetupScreen}
        options={{ title: 'Welcome' }}
      />
    </Stack.Navigator>
  );
}

export function SignedInStack() {
  useAlerts();
  return (
    <Stack.Navigator screenOptions={screenOptions} screenLayout={onePerRecord}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Inbox" component={InboxScreen} options={{ title: 'Inbox' }} />
      <Stack.Screen name="Join" component={JoinScreen} options={{ title: 'Join a Fold' }} />
      <Stack.Screen name="Fold" component={FoldScreen} options={{ title: 'Fold' }} />
      <Stack.Screen
        name="FoldSettings"
        component={FoldSettingsScreen}
        options={{ title: 'Fold settings' }}
      />
      <Stack.Screen name="Invite" component={InviteScreen} options={{ title: 'Invite' }} />
      <Stack.Screen
        name="ShareItems"
        component={ShareItemsScreen}
        options={{ title: 'Share items' }}
      />
      <Stack.Screen name="NewItem" component={NewItemScreen} options={{ title: 'Add an item' }} />
      <Stack.Screen name="EditItem" component={EditItemScreen} options={{ title: 'Edit item' }} />
      <Stack.Screen name="Item" component={ItemScreen} options={{ title: 'Item' }} />
      <Stack.Screen name="Loan" component={LoanScreen} options={{ title: 'Loan' }} />
      <Stack.Screen
        name="NewIncident"
        component={NewIncidentScreen}
        options={{ title: 'Open an incident' }}
      />
      <Stack.Screen name="Incident" component={IncidentScreen} options={{ title: 'Incident' }} />
      <Stack.Screen name="Trips" component={TripsScreen} options={{ title: 'Trips' }} />
      <Stack.Screen name="Trip" component={TripScreen} options={{ title: 'Trip' }} />
      <Stack.Screen name="TripAdd" component={TripAddScreen} options={{ title: 'Add to trip' }} />
      <Stack.Screen
        name="EditProfile"
        component={EditProfileScreen}
        options={{ title: 'Edit profile' }}
      />
      <Stack.Screen
        name="DeleteAccount"
        component={DeleteAccountScreen}
        options={{ title: 'Delete account' }}
      />
      {privacy}
    </Stack.Navigator>
  );
}
