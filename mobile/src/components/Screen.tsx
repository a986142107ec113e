import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gutter } from '@/theme/tokens';

import { AddButton, type AddButtonProps } from './AddButton';
import { Header } from './Header';
import { OfflineBanner } from './OfflineBanner';
import { ScreenScroll } from './ScreenScroll';
import { BottomClearance } from './useScreenPadding';

const addButtonClearance = 72;

interface ScreenProps extends PropsWithChildren {
  title: string;
  /** Shown on every screen but the tabs, unless told otherwise. */
  back?: boolean;
  /** IconButtons with `color="onPrimary"`, at the header's right. */
  actions?: ReactNode;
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

  return (
    // Android draws edge to edge and no longer resizes for the keyboard, so it is padded like iOS.
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View role="main" className="flex-1 bg-page">
        <Header title={title} back={back ?? !isTab} actions={actions} />
        <OfflineBanner />
        <View className="flex-1">
          <BottomClearance value={contentInset + (add ? addButtonClearance : 0)}>
            {scroll ? <ScreenScroll onRefresh={onRefresh}>{children}</ScreenScroll> : children}
          </BottomClearance>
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
