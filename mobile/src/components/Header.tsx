import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { headerBarHeight } from '@/theme/tokens';

import { BackButton } from './BackButton';
import { Text } from './Text';
import { WaveBackdrop, waveHeight } from './WaveBackdrop';

/** In a browser a new screen moves the focus to its title, which the Tab key still skips. */
const takesFocus = { tabIndex: -1 };

interface HeaderProps {
  title: string;
  back: boolean;
  actions?: ReactNode;
}

export function Header({ title, back, actions }: HeaderProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="z-10" style={{ paddingTop: top, paddingBottom: waveHeight }}>
      <StatusBar style="light" />
      <WaveBackdrop solidHeight={top + headerBarHeight} />
      <View style={{ height: headerBarHeight }} className="flex-row items-center gap-1 px-2 pt-2">
        <View className="w-11">{back && <BackButton />}</View>
        <Text
          variant="snug"
          color="onPrimary"
          level={1}
          numberOfLines={1}
          {...takesFocus}
          className="flex-1 text-center web:outline-none">
          {title}
        </Text>
        <View className="w-11">{actions}</View>
      </View>
    </View>
  );
}
