import {StyleSheet, TextInput} from 'react-native';
import {usePalette} from '../context/PaletteContext';
import {radii, sizes, spacing, typography} from '../theme';
import Icon from './Icon';
import {Row} from './Layout';

export default function SearchInput({label, value, onChangeText}) {
  const palette = usePalette();
  return (
    <Row style={[styles.pill, {backgroundColor: palette.chip}]}>
      <Icon name="search" size={20} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.secondaryText}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        style={[styles.input, {color: palette.text}]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {paddingHorizontal: spacing.md, borderRadius: radii.pill},
  input: {flex: 1, minWidth: 0, minHeight: sizes.input, ...typography.input},
});
