import {StyleSheet, TextInput} from 'react-native';
import {usePalette} from '../../context/PaletteContext';
import {spacing} from '../../theme';
import FieldFrame, {useFormField} from './FieldFrame';

export const EMAIL_INPUT_PROPS = {inputMode: 'email', autoCapitalize: 'none', autoCorrect: false};

export default function TextField({name, label, hint, multiline, onChangeText, ...inputProps}) {
  const palette = usePalette();
  const {value, changeValue, error, boxStyle} = useFormField(name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChangeText ?? changeValue}
        multiline={multiline}
        autoComplete="off"
        enterKeyHint={multiline ? 'enter' : 'done'}
        placeholderTextColor={palette.secondaryText}
        cursorColor={palette.text}
        style={[boxStyle, multiline && styles.multiline]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {minHeight: 80, maxHeight: 200, paddingTop: spacing.ms, textAlignVertical: 'top'},
});
