import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';

import { startSignIn, useSignInFlow } from '../signInFlow';

export function SignInButtons() {
  const { busy, problem } = useSignInFlow();
  return (
    <View className="gap-3">
      {problem && <Notice tone="danger" message={problem} />}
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
