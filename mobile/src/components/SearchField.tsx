import { View } from 'react-native';

import { usePalette } from '@/theme/usePalette';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  /** Both the placeholder and the field's name, such as "Search items". */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const palette = usePalette();
  return (
    <View className="justify-center">
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 rounded-full border border-line bg-card px-11 py-2 font-regular text-[1rem] text-ink focus:border-brand web:-outline-offset-1"
      />
      <View className="pointer-events-none absolute left-4">
        <Icon name="search" color="muted" />
      </View>
      {value !== '' && (
        <View className="absolute right-0.5">
          <IconButton icon="close-circle" label="Clear search" onPress={() => onChangeText('')} />
        </View>
      )}
    </View>
  );
}
