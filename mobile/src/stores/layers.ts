import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The ids of the open sheets and dialogs, topmost last. */
const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/** True while any sheet or dialog covers the app. */
export const useAppCovered = () => useLayers(({ ids }) => ids.length > 0);

/** Counts the caller as a layer while it is mounted. True while a later layer covers it. */
export function useLayerCovered(): boolean {
  const id = useId();
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useLayers(({ ids }) => ids.slice(0, -1).includes(id));
}
