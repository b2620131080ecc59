import {FlashList} from '@shopify/flash-list';
import {View} from 'react-native';

const NO_POSITION_ANCHOR = {disabled: true};

// FlashList positions a cell with `left`; `start` makes the columns follow the layout direction.
function GridCell({ref, style: {left, ...style}, onLayout, children}) {
  return (
    <View ref={ref} style={[style, {start: left}]} onLayout={onLayout}>
      {children}
    </View>
  );
}

/** A FlashList of columns in reading order, three unless `numColumns` is given. */
export default function Grid(props) {
  return (
    <FlashList
      numColumns={3}
      CellRendererComponent={GridCell}
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      {...props}
    />
  );
}
