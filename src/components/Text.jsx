import {Text as NativeText, StyleSheet} from 'react-native';
import {usePalette} from '../context/PaletteContext';
import {typography} from '../theme';

/** `variant` is a key of `typography`. The color follows the enclosing palette unless given. */
export default function Text({
  variant = 'body',
  color,
  secondary,
  centered,
  tabular,
  struckThrough,
  style,
  ...props
}) {
  const palette = usePalette();
  return (
    <NativeText
      style={[
        styles.text,
        typography[variant],
        {color: color ?? (secondary ? palette.secondaryText : palette.text)},
        centered && styles.centered,
        tabular && styles.tabular,
        struckThrough && styles.struckThrough,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1, minWidth: 0},
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
  struckThrough: {textDecorationLine: 'line-through'},
});
