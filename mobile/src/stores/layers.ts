import { create } from 'zustand';

/** The ids of the open sheets and dialogs, topmost last. */
export const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Puts a layer on top, and returns the function that takes it away. */
export function pushLayer(id: string): () => void {
  useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
  return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
}
