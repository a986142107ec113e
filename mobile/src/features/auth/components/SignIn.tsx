import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { chooseServer } from '@/services/server';
import { useServer } from '@/stores/server';
import { gutter } from '@/theme/tokens';

import { ServerForm } from './ServerForm';
import { SignInButtons } from './SignInButtons';

interface SignInProps {
  /** The person came by an invite link. */
  invited: boolean;
  onPrivacy: () => void;
}

export function SignIn({ invited, onPrivacy }: SignInProps) {
  const { top, bottom } = useSafeAreaInsets();
  const host = useServer(({ url }) => url.replace(/^https:\/\//, ''));
  const [choosingServer, setChoosingServer] = useState(host === '');

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <ScrollView
        role="main"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'center',
          paddingTop: top + gutter,
          paddingBottom: bottom + gutter,
        }}>
        <View className="w-full max-w-96 gap-2 self-center px-4">
          <Card padded={false} className="gap-6 px-6 py-8">
            <View className="items-center gap-2">
              <Logo />
              <Text variant="display" level={1} className="mt-2">
                Folds
              </Text>
              <Text color="muted" className="text-center">
                {invited
                  ? 'You’ve been invited to a Fold. Create an account or sign in to join it.'
                  : 'Lend and borrow with the people you already know.'}
              </Text>
            </View>
            {choosingServer ? (
              <ServerForm onClose={() => setChoosingServer(false)} />
            ) : (
              <SignInButtons invited={invited} />
            )}
          </Card>
          {chooseServer && !choosingServer && (
            <Button
              label={`Server: ${host}`}
              icon="server-outline"
              variant="quiet"
              size="small"
              onPress={() => setChoosingServer(true)}
            />
          )}
          <Button label="Privacy policy" variant="quiet" size="small" onPress={onPrivacy} />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
