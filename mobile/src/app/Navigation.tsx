import { NavigationContainer } from '@react-navigation/native';

import { useTimeZoneSync } from '@/features/account/hooks/useTimeZoneSync';
import { useMe } from '@/hooks/useMe';
import { navigationRef } from '@/services/routes';
import { useSession } from '@/stores/session';
import { hideToastIfSeen } from '@/stores/toasts';

import { dropDestination, useDestination } from './destination';
import { homePath, linking, stateAt } from './linking';
import { ProfileLoading } from './ProfileLoading';
import { SetupStack, SignedInStack, SignedOutStack } from './stacks';
import { useNavigationTheme } from './useNavigationTheme';

const documentTitle = {
  formatter: (options?: { title?: string }) =>
    options?.title ? `${options.title} · Folds` : 'Folds',
};

const only = (...names: string[]) => ({ routes: names.map((name) => ({ name })) });

/** Each stage has a container of its own, so no screen or history outlives a sign-in. */
export function Navigation() {
  const signedIn = useSession(({ session }) => session !== null);
  const { data: me } = useMe();
  const destination = stateAt(useDestination(({ path }) => path ?? homePath));
  const shared = { ref: navigationRef, linking, documentTitle, theme: useNavigationTheme() };
  useTimeZoneSync(me?.id);

  if (!signedIn) {
    const wantsPrivacy = destination?.routes.at(-1)?.name === 'Privacy';
    return (
      <NavigationContainer
        key="signed out"
        {...shared}
        initialState={wantsPrivacy ? only('SignIn', 'Privacy') : only('SignIn')}
        onReady={wantsPrivacy ? dropDestination : undefined}>
        <SignedOutStack />
      </NavigationContainer>
    );
  }
  if (!me) return <ProfileLoading />;
  if (me.displayName === null) {
    return (
      <NavigationContainer key="setup" {...shared} initialState={only('ProfileSetup')}>
        <SetupStack />
      </NavigationContainer>
    );
  }
  return (
    <NavigationContainer
      key={me.id}
      {...shared}
      initialState={destination}
      onReady={dropDestination}
      onStateChange={hideToastIfSeen}>
      <SignedInStack />
    </NavigationContainer>
  );
}
