import { api, errorType, screenName, type Endpoint, type RequestOf } from '@folds/contract';
import { Platform } from 'react-native';

import { config } from '@/config';
import { call } from '@/services/api';
import { navigationRef } from '@/services/routes';

type Report = RequestOf<typeof api.sendReport>['body'];
type Timing = Extract<Report, { kind: 'timing' }>;

/** Anything quicker is not worth a report, so reports say nothing of how much the app is used. */
const slowMs = 3000;
/** Short, because a phone that is crashing waits for its report. */
const sendTimeoutMs = 2000;

export const screenInFront = (): Report['screen'] =>
  screenName.safeParse(navigationRef.isReady() && navigationRef.getCurrentRoute()?.name).data;

const source = () => ({
  platform: Platform.OS as Report['platform'],
  appVersion: config.appVersion,
});

const sent = new Set<string>();

/** Tries each fault once while the app runs. A failure is nothing that the person could act on. */
async function send(fault: string, body: Report): Promise<void> {
  if (sent.has(fault)) return;
  sent.add(fault);
  await call(api.sendReport, { body }, { timeout: sendTimeoutMs }).catch(() => {});
}

/** Only the error's built-in type is taken. Its message and stack can quote what people typed. */
export function reportCrash(error: unknown, screen = screenInFront()): Promise<void> {
  const type = errorType.catch('other').parse(error instanceof Error && error.name);
  return send(`${type} ${screen}`, { ...source(), kind: 'crash', screen, errorType: type });
}

function reportIfSlow(what: Pick<Timing, 'timed' | 'endpoint'>, elapsedMs: number): void {
  if (elapsedMs < slowMs) return;
  const body: Timing = { ...source(), kind: 'timing', ...what, durationMs: Math.round(elapsedMs) };
  void send(`${what.timed} ${what.endpoint}`, body);
}

export const reportStartUp = (elapsedMs: number) => reportIfSlow({ timed: 'start_up' }, elapsedMs);

/** A photo's time says more about its size than about the server. */
const untimed: Endpoint[] = [api.sendReport, api.uploadPhoto, api.getPhoto];
const names = new Map<Endpoint, string>(Object.entries(api).map(([name, route]) => [route, name]));

export function reportCall(route: Endpoint, elapsedMs: number): void {
  // A call can outlast its time-out only if the app was suspended meanwhile.
  if (untimed.includes(route) || elapsedMs > config.requestTimeoutMs) return;
  reportIfSlow({ timed: 'call', endpoint: names.get(route) as Timing['endpoint'] }, elapsedMs);
}
