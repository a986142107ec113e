import { ScrollView, View, type CellRendererProps, type ScrollViewProps } from 'react-native';

function Cell({ children, style, onLayout, onFocusCapture }: CellRendererProps<unknown>) {
  return (
    <View
      style={style}
      {...{ onFocusCapture }}
      onLayout={(event) => event.nativeEvent.layout.width > 0 && onLayout?.(event)}>
      {children}
    </View>
  );
}

const scroller = ({ onScroll, ...props }: ScrollViewProps) => (
  <ScrollView
    {...props}
    onScroll={(event) => event.nativeEvent.layoutMeasurement.width > 0 && onScroll?.(event)}
  />
);

/**
 * Props for a FlatList. A browser measures a screen that is behind another as nothing, and a list
 * that believed it would lose its place and be blank on coming back.
 */
export const keepingPlace = { CellRendererComponent: Cell, renderScrollComponent: scroller };
