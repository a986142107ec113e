import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

import { startSignIn, useSignInFlow } from '../signInFlow';

export function SignInButtons() {
  const { busy, problem } = useSignInFlow();
  return (
    <View className="gap-3">
      {problem && (
        <View
          role="alert"
          aria-live="polite"
          className="flex-row items-center gap-2 rounded-control bg-danger-tint p-3">
          <Icon name="alert-circle-outline" color="danger" />
          <Text variant="detail" color="danger" className="flex-1">
            {problem}
          </Text>
        </View>
      )}
      <Button
        label="Sign in"
        loading={busy === 'sign-in'}
        disabled={busy === 'create'}
        onPress={() => startSignIn('sign-in')}
      />
      <Button
        label="Create account"
        variant="secondary"
        loading={busy === 'create'}
        disabled={busy === 'sign-in'}
        onPress={() => startSignIn('create')}
      />
    </View>
  );
}
