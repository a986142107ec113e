import type { FoldKind } from '@folds/contract';
import { View } from 'react-native';

import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { foldKinds } from '@/features/folds/kinds';

interface NameSuggestionsProps {
  kind: FoldKind;
  onPick: (name: string) => void;
}

export function NameSuggestions({ kind, onPick }: NameSuggestionsProps) {
  return (
    <View role="group" aria-label="Suggested names" className="flex-row flex-wrap gap-2">
      {foldKinds[kind].suggestions.map((name) => (
        <Tappable
          key={name}
          onPress={() => onPick(name)}
          className="justify-center rounded-full bg-neutral-tint px-4">
          <Text variant="label" color="neutral">
            {name}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
