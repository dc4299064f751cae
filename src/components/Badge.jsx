import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing, tones} from '../theme';
import Text from './Text';

export default function Badge({count, style}) {
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text variant="tab" color={colors.white} maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: tones.error.color,
  },
});
