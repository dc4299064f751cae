import {StyleSheet, View} from 'react-native';
import {PaletteContext} from '../context/PaletteContext';
import {colors, palettes, radii, shadow, spacing} from '../theme';
import Text from './Text';
import Touchable from './Touchable';

export default function Card({title, onPress, style, children, ...props}) {
  const Container = onPress ? Touchable : View;
  return (
    <PaletteContext value={palettes.light}>
      <Container style={[styles.card, style]} onPress={onPress} {...props}>
        {title && (
          <Text role="heading" variant="rowTitle">
            {title}
          </Text>
        )}
        {children}
      </Container>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.ms,
    padding: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colors.white,
    ...shadow,
  },
});
