import {memo} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import Icon from './Icon';

const CELL_SIZE = 60;
const ICON_NAMES = [
  'wine',
  'sparkles',
  'camera',
  'flower',
  'volume-high',
  'star',
  'restaurant',
  'musical-notes',
  'balloon',
  'mic',
  'gift',
];
const ROTATIONS_DEG = [-24, 12, 28, -8, 18, -30, 4];

/** Faint event objects, scattered over the parent's background. */
function Pattern({color, height}) {
  const window = useWindowDimensions();
  const columnCount = Math.ceil(window.width / CELL_SIZE);
  const rowCount = Math.ceil((height ?? window.height) / CELL_SIZE);

  return (
    <View aria-hidden style={styles.pattern}>
      {Array.from({length: columnCount * rowCount}, (_, index) => {
        const rowIndex = Math.floor(index / columnCount);
        const rotation = ROTATIONS_DEG[(index + rowIndex * 3) % ROTATIONS_DEG.length];
        const position = {
          left: ((index % columnCount) + (rowIndex % 2) / 2) * CELL_SIZE,
          top: rowIndex * CELL_SIZE + 14 + rotation / 3,
          transform: [{rotate: `${rotation}deg`}],
        };
        return (
          <View key={index} style={[styles.icon, position]}>
            <Icon
              name={`${ICON_NAMES[index % ICON_NAMES.length]}-outline`}
              size={26}
              color={color}
            />
          </View>
        );
      })}
    </View>
  );
}

export default memo(Pattern);

const styles = StyleSheet.create({
  pattern: {position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none'},
  icon: {position: 'absolute', opacity: 0.8},
});
