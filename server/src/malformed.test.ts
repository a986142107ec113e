import { expect, test } from 'vitest';

import { sendMalformed } from '../test/malformed';
import { startWorld } from '../test/world';

const world = await startWorld();

test('malformed requests to every operation get no server error', async () => {
  const origin = await world.server.app.listen({ host: '127.0.0.1', port: 0 });
  const { statuses, faults } = await sendMalformed(origin, 500);
  expect(faults).toEqual([]);
  expect(statuses[400]).toBeGreaterThan(100);
});
