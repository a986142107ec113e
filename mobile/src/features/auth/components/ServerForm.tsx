import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { useServer } from '@/stores/server';

import { useServerForm } from '../hooks/useServerForm';

export function ServerForm({ onClose }: { onClose: () => void }) {
  const { control, checking, submit } = useServerForm(onClose);
  const hasServer = useServer(({ url }) => url !== '');
  return (
    <View className="gap-3">
      <FormTextField
        control={control}
        name="url"
        label="Server address"
        hint="Ask whoever invited you, or paste their invite link."
        placeholder="folds.example.org"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button label="Use this server" loading={checking} onPress={submit} />
      {hasServer && <Button label="Cancel" variant="quiet" onPress={onClose} />}
    </View>
  );
}
