import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useReadOut } from './useReadOut';

/** What is wrong with a field. The sign tells it from a hint where red cannot be seen. */
export function FieldError({ id, message }: { id?: string; message: string }) {
  useReadOut(message);
  return (
    <View className="flex-row gap-1">
      <Icon name="alert-circle" size={18} color="danger" />
      <Text
        id={id}
        role="alert"
        aria-live="polite"
        variant="detail"
        color="danger"
        className="flex-1">
        {message}
      </Text>
    </View>
  );
}
