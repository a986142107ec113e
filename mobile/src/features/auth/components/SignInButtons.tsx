import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';

import { startSignIn, useSignInFlow } from '../signInFlow';

const ways = [
  { way: 'sign-in', label: 'Sign in' },
  { way: 'create', label: 'Create account' },
] as const;

export function SignInButtons({ invited }: { invited: boolean }) {
  const { busy, problem } = useSignInFlow();
  // Most people who follow an invite have no account yet.
  const likeliestFirst = invited ? [...ways].reverse() : ways;
  return (
    <View className="gap-3">
      {problem && <Notice tone="danger" message={problem} />}
      {likeliestFirst.map(({ way, label }, place) => (
        <Button
          key={way}
          label={label}
          variant={place === 0 ? 'primary' : 'secondary'}
          loading={busy === way}
          disabled={Boolean(busy) && busy !== way}
          onPress={() => startSignIn(way)}
        />
      ))}
    </View>
  );
}
