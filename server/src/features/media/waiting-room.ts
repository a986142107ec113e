import { MEGABYTE, refusals } from './refusals';

/** The memory for uploads that are arriving or waiting to be decoded. */
export const ROOM_BYTES = 256 * MEGABYTE;
/** One account's share of it, so that nobody can keep the others out. */
export const SHARE_BYTES = ROOM_BYTES / 4;
/** A small upload counts as this much, which bounds their number too. */
const LEAST_BYTES = MEGABYTE / 2;

/** Runs `work` while it holds room for `bytes`. With no room, it refuses and does not wait. */
export type WaitingRoom = <Result>(
  userId: string,
  bytes: number,
  work: () => Promise<Result>
) => Promise<Result>;

export function createWaitingRoom(): WaitingRoom {
  const places = new Set<{ userId: string; bytes: number }>();

  return async (userId, bytes, work) => {
    const place = { userId, bytes: Math.max(bytes, LEAST_BYTES) };
    const all = [...places, place];
    const bytesOf = (some: typeof all) => some.reduce((sum, one) => sum + one.bytes, 0);
    if (bytesOf(all.filter((one) => one.userId === userId)) > SHARE_BYTES) {
      throw refusals.tooManyAtOnce();
    }
    if (bytesOf(all) > ROOM_BYTES) throw refusals.busy();

    places.add(place);
    return work().finally(() => places.delete(place));
  };
}
