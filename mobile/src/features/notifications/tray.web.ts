import type { Tray } from './tray';

const nothing = async () => {};

/** A browser has no tray. A hidden tab does not poll, so its alerts ring when it is next shown. */
export const tray: Tray = {
  show: nothing,
  onTap: () => () => {},
  clear: nothing,
  isBlocked: async () => false,
  offer: nothing,
  unblock: nothing,
};
