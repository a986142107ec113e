import { useEffect, useEffectEvent, useState } from 'react';

import { pickPhoto, resumePick } from '../devicePhotos';
import { PickProblem, type PhotoOrigin } from '../picking';

const unreadable = () => new PickProblem('That photo couldn’t be opened. Try another.');

export function usePhotoPick(onPicked: (uri: string) => void) {
  const [picking, setPicking] = useState<PhotoOrigin>();
  const [problem, setProblem] = useState<PickProblem>();

  const onResumed = useEffectEvent(onPicked);
  useEffect(() => {
    void resumePick()?.then(onResumed, () => setProblem(unreadable()));
  }, []);

  async function pick(origin: PhotoOrigin) {
    setProblem(undefined);
    setPicking(origin);
    try {
      const uri = await pickPhoto(origin);
      if (uri) onPicked(uri);
    } catch (error) {
      setProblem(error instanceof PickProblem ? error : unreadable());
    }
    setPicking(undefined);
  }

  return { pick, picking, problem };
}
