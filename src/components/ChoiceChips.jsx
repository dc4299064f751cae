import {StyleSheet} from 'react-native';
import {usePalette} from '../context/PaletteContext';
import {radii} from '../theme';
import Icon from './Icon';
import {Row} from './Layout';
import Text from './Text';
import Touchable from './Touchable';

/** Converts a map from value to `{label, icon?}` to a list of options. */
export function toOptions(definitions) {
  return Object.entries(definitions).map(([value, {label, icon}]) => ({value, label, icon}));
}

export default function ChoiceChips({label, options, value, onChange, fill}) {
  const palette = usePalette();
  return (
    <Row wrap fill={fill} role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? palette.controlText : palette.text;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            style={[styles.chip, {backgroundColor: isSelected ? palette.control : palette.chip}]}
            onPress={() => onChange(option.value)}>
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <Text variant="chip" color={color}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
});
