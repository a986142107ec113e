import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, use, useMemo } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOnline } from '@/stores/connection';
import { gutter } from '@/theme/tokens';

import { AddButton, type AddButtonProps } from './AddButton';
import { Header } from './Header';
import { OfflineBanner } from './OfflineBanner';
import { ScreenScroll } from './ScreenScroll';
import { useKeyboardFocus } from './useKeyboardFocus';
import { Clearance } from './useScreenPadding';
import { waveHeight } from './WaveBackdrop';

const addButtonClearance = 72;

interface ScreenProps extends PropsWithChildren {
  title: string;
  /** Shown on every screen but the tabs, unless told otherwise. */
  back?: boolean;
  /** One IconButton with `color="onPrimary"`, at the header's right. */
  actions?: ReactNode;
  /** Stays under the header while the rest scrolls. */
  pinned?: ReactNode;
  /** False for a list that scrolls itself, which then pads itself with `useScreenPadding`. */
  scroll?: boolean;
  /** Pull to refresh. The spinner stays until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  add?: AddButtonProps;
}

export function Screen({
  title,
  back,
  actions,
  pinned,
  scroll = true,
  onRefresh,
  footer,
  add,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const homeBar = isTab ? 0 : insets.bottom;
  const contentInset = footer ? 0 : homeBar;
  const online = useOnline();
  // Content scrolls away under the wave, unless something stands between the two.
  const top = online && !pinned ? waveHeight : 0;
  const bottom = contentInset + (add ? addButtonClearance : 0);
  const clearance = useMemo(() => ({ top, bottom }), [top, bottom]);

  return (
    // Android draws edge to edge and no longer resizes for the keyboard, so it is padded like iOS.
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View ref={useKeyboardFocus()} role="main" className="flex-1 bg-page">
        <Header title={title} back={back ?? !isTab} actions={actions} />
        {!online && <OfflineBanner />}
        {pinned ? <View className="px-4 pb-1 pt-2">{pinned}</View> : null}
        <View className="flex-1" style={{ marginTop: -top }}>
          <Clearance value={clearance}>
            {scroll ? <ScreenScroll onRefresh={onRefresh}>{children}</ScreenScroll> : children}
          </Clearance>
          {add && (
            <View className="absolute right-4" style={{ bottom: contentInset + gutter }}>
              <AddButton {...add} />
            </View>
          )}
        </View>
        {footer ? (
          <View
            className="gap-2 border-t border-line bg-card px-4 pt-3"
            style={{ paddingBottom: Math.max(homeBar, 12) }}>
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
