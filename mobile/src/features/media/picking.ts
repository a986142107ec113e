import { z } from 'zod';

export type PhotoOrigin = 'camera' | 'library';

export const photoQuality = 0.85;

/** A photo in a form: the path of a stored one, or the local address of one that is yet to go up. */
export const photoDraft = z.string('Add a photo.').min(1, 'Add a photo.');

/** Why a photo could not be picked, in words that say what to do. */
export class PickProblem extends Error {
  constructor(
    message: string,
    readonly remedy: { fixedInSettings?: boolean } = {}
  ) {
    super(message);
  }
}
