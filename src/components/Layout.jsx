/** Flex containers. `gap` is a key of `spacing`; `fill` takes the remaining space. */
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';

export function Column({gap = 'sm', fill, style, ...props}) {
  return <View style={[{gap: spacing[gap]}, fill && styles.fill, style]} {...props} />;
}

export function Row({wrap, style, ...props}) {
  return <Column style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
});
