import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SettingRow } from '@/components/SettingRow';
import { LoanRow } from '@/features/loans/components/LoanRow';

import { useAccountDeletion } from '../hooks/useAccountDeletion';

const consequences = [
  {
    icon: 'trash',
    tone: 'danger',
    title: 'Your things are erased',
    subtitle: 'Your profile, items, photos, trips, messages and notes.',
  },
  {
    icon: 'exit',
    tone: 'warning',
    title: 'You leave every Fold',
    subtitle:
      'Requests, planned loans and claims are cancelled. Folds that you run get a new admin.',
  },
  {
    icon: 'person',
    tone: 'neutral',
    title: 'You become “Former member”',
    subtitle: 'Others keep their past loans with you, and what you wrote in incidents.',
  },
] as const;

export function DeleteAccount() {
  const { control, loansOut, deleting, submit } = useAccountDeletion();
  return (
    <Screen
      title="Delete account"
      footer={
        <Button
          label="Delete account"
          variant="danger"
          changes
          loading={deleting}
          onPress={submit}
        />
      }>
      {loansOut?.length ? (
        <>
          <Notice
            tone="warning"
            title="Finish these loans first"
            message="You can delete your account once everything is back with its owner."
          />
          {loansOut.map((loan) => (
            <LoanRow key={loan.id} loan={loan} />
          ))}
        </>
      ) : null}
      <Section title="What will happen">
        <RowGroup>
          {consequences.map((row) => (
            <SettingRow key={row.title} {...row} />
          ))}
        </RowGroup>
      </Section>
      <FormTextField
        control={control}
        name="word"
        label="Type DELETE to confirm"
        hint="This cannot be undone."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Screen>
  );
}
