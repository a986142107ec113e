import { api, type Alert } from '@folds/contract';
import { AppState, Platform } from 'react-native';

import { call } from '@/services/api';
import { toApiError } from '@/services/errors';

type Handler = (alerts: Alert[]) => unknown;

/** How alerts reach this device. */
export interface PushChannel {
  /** Starts listening, and settles once whatever was waiting has been handled. Safe to repeat. */
  register(token: string): Promise<void>;
  /** Each alert is handed over once on a device. Returns the way to stop. */
  onReceive(handler: Handler): () => void;
  unregister(): void;
}

interface Device {
  token: string;
  /** The server's name for it, once it has one. */
  id?: string;
  checking?: Promise<void>;
  stop(): void;
}

const intervalMs = 15_000;
const platform = Platform.OS as 'ios' | 'android' | 'web';

const handlers = new Set<Handler>();
let current: Device | undefined;

async function takeAlerts(device: Device): Promise<Alert[]> {
  device.id ??= (await call(api.registerDevice, { body: { token: device.token, platform } })).id;
  const params = { id: device.id };
  const { alerts } = await call(api.pollAlerts, { params });
  if (alerts.length === 0) return [];

  const body = { ids: alerts.map(({ id }) => id) };
  // Another browser tab may have taken some of them first.
  const { ids } = await call(api.acknowledgeAlerts, { params, body });
  return alerts.filter(({ id }) => ids.includes(id));
}

async function deliver(device: Device): Promise<void> {
  const alerts = await takeAlerts(device).catch((error: unknown) => {
    // Any failure waits for the next round, which registers again if the server has forgotten us.
    if (toApiError(error).gone) device.id = undefined;
    return [];
  });
  if (alerts.length === 0 || device !== current) return;
  await Promise.allSettled([...handlers].map(async (handle) => handle(alerts)));
}

const check = (device: Device) =>
  (device.checking ??= deliver(device).finally(() => (device.checking = undefined)));

function startPolling(token: string): Device {
  const checkIfOpen = () => AppState.currentState === 'active' && void check(device);
  const timer = setInterval(checkIfOpen, intervalMs);
  const resuming = AppState.addEventListener('change', checkIfOpen);
  const device: Device = {
    token,
    stop() {
      clearInterval(timer);
      resuming.remove();
    },
  };
  return device;
}

/** Asks our own server, on a timer and on resume, so no vendor learns of any alert. */
export const pushChannel: PushChannel = {
  register(token) {
    if (current?.token !== token) {
      current?.stop();
      current = startPolling(token);
    }
    return check(current);
  },

  onReceive(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },

  // The server forgets a device together with its sign-in.
  unregister() {
    current?.stop();
    current = undefined;
  },
};
