import {ActivityIndicator, StyleSheet} from 'react-native';
import {usePalette} from '../context/PaletteContext';
import {colors, radii, spacing, tones} from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

function getVariantColors(variant, palette) {
  return {
    primary: {color: palette.controlText, backgroundColor: palette.control},
    secondary: {color: palette.control, borderColor: palette.control},
    translucent: {color: colors.white, backgroundColor: colors.translucentWhite},
    destructive: {color: colors.white, backgroundColor: tones.error.color},
    text: {color: palette.control},
    destructiveText: {color: palette.errorText},
  }[variant];
}

export default function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  compact,
  fill,
  isBusy,
  style,
  ...props
}) {
  const {color, ...surfaceColors} = getVariantColors(variant, usePalette());
  return (
    <Touchable
      label={accessibilityLabel}
      style={[styles.button, compact && styles.compact, fill && styles.fill, surfaceColors, style]}
      {...props}>
      {isRunning => (
        <>
          {isRunning || isBusy ? (
            <ActivityIndicator aria-hidden color={color} />
          ) : (
            icon && <Icon name={icon} size={compact ? 18 : 20} color={color} />
          )}
          <Text centered variant={compact ? 'chip' : 'button'} color={color}>
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  compact: {minHeight: 44, gap: 6, paddingHorizontal: spacing.ms},
  fill: {flexGrow: 1, flexShrink: 1},
});
