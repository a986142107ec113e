import { SignIn } from '@/features/auth/components/SignIn';
import type { ScreenProps } from '@/services/routes';

import { useDestination } from '../destination';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const invited = useDestination(({ path }) => path?.includes('/join#') ?? false);
  return <SignIn invited={invited} onPrivacy={() => navigation.navigate('Privacy')} />;
}
