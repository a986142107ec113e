import type { Me } from '@folds/contract';
import { useNavigation } from '@react-navigation/native';

import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SettingRow } from '@/components/SettingRow';
import { Text } from '@/components/Text';
import { config } from '@/config';
import { signOut } from '@/services/session';
import { useServer } from '@/stores/server';

import { changePassword } from '../changePassword';

import { AlertToggles } from './AlertToggles';
import { ProfileCard } from './ProfileCard';

export function Settings({ me }: { me: Me }) {
  const navigation = useNavigation();
  const server = useServer(({ url }) => url);
  return (
    <Screen title="Settings">
      <ProfileCard me={me} onEdit={() => navigation.navigate('EditProfile')} />
      <Section title="Notifications">
        <AlertToggles />
      </Section>
      <Section title="Account">
        <RowGroup>
          <SettingRow
            title="Change password"
            icon="key"
            changes
            onPress={() => changePassword(me.username)}
          />
          <SettingRow
            title="Privacy policy"
            icon="shield-checkmark"
            tone="info"
            onPress={() => navigation.navigate('Privacy')}
          />
          <SettingRow
            title="Sign out"
            icon="log-out"
            tone="neutral"
            mark={null}
            onPress={signOut}
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <SettingRow
          title="Delete account"
          icon="trash"
          destructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <Text variant="caption" className="text-center" selectable>
        {`Folds ${config.appVersion}\n${server}`}
      </Text>
    </Screen>
  );
}
