import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { contentsAt } from '../contents';
import { picture } from '../photos';
import { dayFromNow, on, remotePair } from '../remote';

const photo = await picture(400, 300).jpeg().toBuffer();

/** Uploads a photo, lists an item and walks a loan of it, noting each change that is answered. */
async function lend({ owner, borrower, fold }, answered) {
  const photoPath = await owner.upload(photo);
  answered.photos.push(photoPath);
  const item = await owner.call('createItem', {
    body: { name: 'Drill', photoPath, foldIds: [fold.id] },
  });
  answered.items.push(item.id);
  const dates = { fromDate: dayFromNow(1), untilDate: dayFromNow(3) };
  const { id } = await borrower.call('requestLoan', {
    body: { itemId: item.id, foldId: fold.id, ...dates },
  });
  answered.steps.push(`${id} requested`);

  for (const [person, action, event] of [
    [owner, 'acceptLoan', 'accepted'],
    [owner, 'confirmHandoff', 'handoff_confirmed'],
    [borrower, 'confirmHandoff', 'handed_off'],
    [borrower, 'startReturn', 'returning'],
    [owner, 'confirmReturn', 'returned'],
  ]) {
    await person.call(action, on({ id }));
    answered.steps.push(`${id} ${event}`);
  }
}

/** Four pairs of people who lend without a pause, whatever the server answers. */
export async function startLoad(server) {
  const pairs = await Promise.all([1, 2, 3, 4].map(() => remotePair(server.origin)));
  const answered = { photos: [], items: [], steps: [] };
  const failures: Record<string, number> = {};
  const changes = () => Object.values(answered).flat().length;
  let running = true;

  const loops = pairs.map(async (pair) => {
    while (running) {
      await lend(pair, answered).catch(({ status = 'no answer' }) => {
        failures[status] = (failures[status] ?? 0) + 1;
        return sleep(50);
      });
    }
  });

  return {
    failures,
    /** Waits until this many more changes have been answered. */
    async progress(more: number) {
      const [goal, deadline] = [changes() + more, Date.now() + 90_000];
      while (changes() < goal) {
        assert(Date.now() < deadline, `The server has stopped taking changes: ${server.log}`);
        await sleep(5);
      }
    },
    /** Stops the load and the server, checks what is stored, and answers the number of changes. */
    async audit() {
      running = false;
      await Promise.all(loops);
      await server.stop();
      check(await contentsAt(server.settings), answered);
      return changes();
    },
  };
}

function check({ tables, photos }, answered) {
  const rows = (name) => tables[name].map((row) => JSON.parse(row));
  const [items, loans, events] = ['items', 'loans', 'loan_events'].map(rows);

  const itemIds = new Set(items.map(({ id }) => id));
  for (const id of answered.items) assert(itemIds.has(id), `Item ${id} is lost.`);
  const steps = new Set(events.map(({ loan_id, kind }) => `${loan_id} ${kind}`));
  for (const step of answered.steps) assert(steps.has(step), `Step ${step} is lost.`);

  for (const path of [...answered.photos, ...items.map(({ photo_path }) => photo_path)]) {
    const files = Object.keys(photos).filter((key) => key.includes(path.split('/')[2]));
    assert.equal(files.length, 2, `Photo ${path} lacks a file.`);
  }
  // Every upload is the same picture, so a half-written file would be a third kind.
  assert.equal(new Set(Object.values(photos)).size, 2, 'A photo is half-written.');
  for (const { id, state } of loans)
    assert(steps.has(`${id} ${state}`), `Loan ${id} lacks its step.`);
  const alerts = rows('notifications').filter(({ loan_id }) => loan_id);
  assert.equal(alerts.length, events.length, 'A step lacks its alert.');
}
