import {StyleSheet, TextInput} from 'react-native';
import {usePalette} from '../../context/PaletteContext';
import IconButton from '../IconButton';
import {Row} from '../Layout';
import FieldFrame, {useFormField} from './FieldFrame';

/** Edits a non-negative integer as text, so that an empty field differs from 0. */
export default function StepperField({name, label, hint, step = 1, placeholder}) {
  const palette = usePalette();
  const {value, changeValue, error, boxStyle} = useFormField(name);
  const addAmount = amount => changeValue(String(Math.max(0, (Number(value) || 0) + amount)));

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row>
        <IconButton icon="remove" label={`Decrease ${label}`} onPress={() => addAmount(-step)} />
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={changeValue}
          placeholder={placeholder}
          placeholderTextColor={palette.secondaryText}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          style={[boxStyle, styles.input]}
        />
        <IconButton icon="add" label={`Increase ${label}`} onPress={() => addAmount(step)} />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {flex: 1, minWidth: 0, textAlign: 'center'},
});
