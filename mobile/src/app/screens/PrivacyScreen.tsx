import { Screen } from '@/components/Screen';
import { PrivacyPolicy } from '@/features/account/components/PrivacyPolicy';

export function PrivacyScreen() {
  return (
    <Screen title="Privacy policy">
      <PrivacyPolicy />
    </Screen>
  );
}
