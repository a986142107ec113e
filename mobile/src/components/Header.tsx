import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { headerBarHeight } from '@/theme/tokens';

import { BackButton } from './BackButton';
import { Text } from './Text';
import { WaveBackdrop, waveHeight } from './WaveBackdrop';

const buttonWidth = 44;

interface HeaderProps {
  title: string;
  back: boolean;
  actions?: ReactNode;
}

export function Header({ title, back, actions }: HeaderProps) {
  const { top } = useSafeAreaInsets();
  // The left side mirrors the right, which keeps the title centred.
  const [sideWidth, setSideWidth] = useState(buttonWidth);

  return (
    <View style={{ paddingTop: top, paddingBottom: waveHeight }}>
      <StatusBar style="light" />
      <WaveBackdrop solidHeight={top + headerBarHeight} />
      <View style={{ height: headerBarHeight }} className="flex-row items-center gap-1 px-2 pt-2">
        <View style={{ width: sideWidth }} className="items-start">
          {back && <BackButton />}
        </View>
        <Text
          variant="title"
          color="onPrimary"
          level={1}
          numberOfLines={1}
          className="flex-1 text-center">
          {title}
        </Text>
        <View
          className="min-w-11 flex-row justify-end"
          onLayout={({ nativeEvent }) =>
            setSideWidth(Math.max(buttonWidth, nativeEvent.layout.width))
          }>
          {actions}
        </View>
      </View>
    </View>
  );
}
