import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** Rows on one card, with a line between each two. */
export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View className="ml-4 h-px bg-line" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
