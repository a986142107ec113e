import { signIn } from '@folds/contract';

import { useConnection } from '@/stores/connection';
import { serverUrl } from '@/stores/server';

import { http } from './http';
import { secret } from './secrets';

/** Sign-ins that ended here before their server could be told. An id opens nothing. */
const stored = secret<{ server: string; id: string }[]>('folds.unrevoked');
const unrevoked = async () => (await stored.read()) ?? [];

export async function noteEnded(id: string): Promise<void> {
  await stored.write([...(await unrevoked()), { server: serverUrl(), id }]);
}

/** Tells the servers that can be reached, which also unregisters this device. The rest wait. */
export async function revokeEnded(): Promise<void> {
  for (const { server, id } of await unrevoked()) {
    const told = await http.post(signIn.revokePath, `session_id=${id}`, { baseURL: server }).then(
      // A Wi-Fi portal answers 200 to anything.
      ({ status }) => status === 204,
      () => false
    );
    if (!told) continue;
    const others = (await unrevoked()).filter((other) => other.id !== id);
    await (others.length > 0 ? stored.write(others) : stored.erase());
  }
}

useConnection.subscribe(({ online }, before) => {
  if (online && !before.online) void revokeEnded();
});
