import {StyleSheet, View} from 'react-native';
import {colors, radii, tones} from '../theme';
import {getInitials} from '../utils/text';
import Icon from './Icon';
import Text from './Text';

/** A tinted circle with `icon`, or else with the initials of `name`. */
export default function Avatar({name, icon, tone, size = 44}) {
  const {color, tint} = tones[tone] ?? {color: colors.primary, tint: colors.divider};
  return (
    <View aria-hidden style={[styles.circle, {width: size, height: size, backgroundColor: tint}]}>
      {icon ? (
        <Icon name={icon} size={size / 2} color={color} />
      ) : (
        <Text variant="label" color={color} allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
});
