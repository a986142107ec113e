import { create } from 'zustand';

import type { Tone } from '@/theme/tokens';

export interface ToastMessage {
  message: string;
  tone?: Tone;
  onPress?: () => void;
  /** Asked at each change of screen. The toast goes once the screen tells the same news. */
  isSeen?: () => boolean;
}

/** One toast shows at a time, so a burst of the same failure never stacks. */
export const useToasts = create<{ current: ToastMessage | null }>(() => ({ current: null }));

export const showToast = (toast: ToastMessage) => useToasts.setState({ current: { ...toast } });

export const showSuccess = (message: string) => showToast({ message, tone: 'success' });

export const hideToast = () => useToasts.setState({ current: null });

export function hideToastIfSeen(): void {
  if (useToasts.getState().current?.isSeen?.()) hideToast();
}
