import { Children, isValidElement, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

const narrowestTile = 88;

/** Tiles of one width side by side, which wrap when the text is large. */
export function TileRow({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((tile) => (
          <View
            key={tile.key}
            className="grow basis-[5.5rem]"
            style={{ minWidth: narrowestTile * fontScale }}>
            {tile}
          </View>
        ))}
    </View>
  );
}
