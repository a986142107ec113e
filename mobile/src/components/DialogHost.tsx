import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDialogs } from '@/stores/dialogs';
import { gutter, shadows } from '@/theme/tokens';

import { Button } from './Button';
import { Layer } from './Layer';
import { Scrim } from './Scrim';
import { Text } from './Text';

/** Draws the question that `confirm` is waiting on. */
export function DialogHost() {
  const insets = useSafeAreaInsets();
  const question = useDialogs((state) => state.current);
  if (!question) return null;

  const { title, message, points, confirmLabel, cancelLabel = 'Cancel', tone, answer } = question;
  const cancel = () => answer(false);

  return (
    <Layer label={title} onRequestClose={cancel}>
      <View
        className="flex-1 items-center justify-center px-6"
        style={{ paddingTop: insets.top + gutter, paddingBottom: insets.bottom + gutter }}>
        <Scrim onPress={cancel} />
        <View
          className="w-full max-w-96 shrink overflow-hidden rounded-sheet border border-line bg-card"
          style={shadows.floating}>
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 p-6">
            <Text variant="title" level={2}>
              {title}
            </Text>
            <Text color="muted">{message}</Text>
            {points?.map((point) => (
              <View key={point} className="flex-row gap-2">
                <Text aria-hidden color="muted">
                  •
                </Text>
                <Text className="flex-1">{point}</Text>
              </View>
            ))}
            {/* Reversed, so that the keyboard's focus lands on the harmless button. */}
            <View className="mt-4 flex-col-reverse gap-2">
              <Button label={cancelLabel} variant="quiet" onPress={cancel} />
              <Button
                label={confirmLabel}
                variant={tone === 'danger' ? 'danger' : 'primary'}
                onPress={() => answer(true)}
              />
            </View>
          </ScrollView>
        </View>
      </View>
    </Layer>
  );
}
