import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import axios from 'axios';
import { AppState } from 'react-native';

import { useConnection } from '@/stores/connection';
import { serverUrl } from '@/stores/server';

const answerWithinMs = 10_000;
const retryMs = 3000;

// Until it is told this, any use of NetInfo asks Google whether there is an internet. Its answer is
// no use either: on Android it is the system's word on reaching Google, whatever it is told to ask.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Whether a Folds server is up at `url`. A Wi-Fi portal answers 200 too, so the body counts. */
export const serverAnswers = (url: string): Promise<boolean> =>
  axios.get<{ status?: string } | null>(`${url}/health`, { timeout: answerWithinMs }).then(
    ({ data }) => data?.status === 'ok',
    () => false
  );

/** Asks the server now. Any call that fails does so, which is how a lost server is noticed. */
export const checkConnection = (): void => void NetInfo.refresh();

let checks = 0;
let retry: ReturnType<typeof setTimeout> | undefined;

async function check(hasNetwork: boolean): Promise<void> {
  const turn = ++checks;
  clearTimeout(retry);
  const worthAsking = hasNetwork && serverUrl() !== '';
  const online = worthAsking && (await serverAnswers(serverUrl()));
  if (turn !== checks) return;

  useConnection.setState({ online });
  // A network that returns is announced, and an app that comes to the front checks by itself.
  if (worthAsking && !online && AppState.currentState !== 'background') {
    retry = setTimeout(checkConnection, retryMs);
  }
}

const onNetwork = ({ isConnected }: NetInfoState) => void check(isConnected !== false);

/** Keeps `useOnline` true to our own server. Call it again when the address changes. */
export const watchConnection = (): void => void NetInfo.addEventListener(onNetwork);
