import { limits } from '@folds/contract';
import { useState } from 'react';
import { View } from 'react-native';

import { Photo } from '@/components/Photo';
import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';

/** A row of thumbnails. Each opens whole in a sheet. */
export function IncidentPhotos({ paths }: { paths: string[] }) {
  // The photo stays while its sheet slides away.
  const [{ index, open }, setEnlarged] = useState({ index: 0, open: false });
  const label = `Photo ${index + 1} of ${paths.length}`;
  return (
    <View className="-m-1 flex-row">
      {paths.map((path, position) => (
        <Tappable
          key={path}
          aria-label={`See photo ${position + 1}`}
          style={{ width: `${100 / limits.incidentPhotos}%` }}
          className="rounded-control p-1"
          onPress={() => setEnlarged({ index: position, open: true })}>
          <Photo path={path} size="thumb" className="aspect-square w-full rounded-control" />
        </Tappable>
      ))}
      <Sheet title={label} open={open} onClose={() => setEnlarged({ index, open: false })}>
        <Photo
          path={paths[index]}
          size="full"
          fit="contain"
          label={label}
          className="aspect-[3/4] w-full rounded-card"
        />
      </Sheet>
    </View>
  );
}
