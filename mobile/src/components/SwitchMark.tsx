import { Switch, View } from 'react-native';

import { usePalette } from '@/theme/usePalette';

/** The platform's switch, as a picture: the row around it is the control. */
export function SwitchMark({ on }: { on: boolean }) {
  const palette = usePalette();
  return (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={on}
        thumbColor={palette.onPrimary}
        trackColor={{ true: palette.primary, false: palette.edge }}
      />
    </View>
  );
}
