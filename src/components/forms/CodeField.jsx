import {useFormikContext} from 'formik';
import {StyleSheet, TextInput, View} from 'react-native';
import {usePalette} from '../../context/PaletteContext';
import {colors} from '../../theme';
import {Row} from '../Layout';
import Text from '../Text';
import FieldFrame, {useFormField} from './FieldFrame';

export const CODE_LENGTH = 6;

/** Six boxes over one real input, so that paste and autofill work. It submits a complete code. */
export default function CodeField({name, label, hint, ...inputProps}) {
  const palette = usePalette();
  const {setFieldValue, setFieldTouched, submitForm, isSubmitting} = useFormikContext();
  const {value, error, boxStyle} = useFormField(name);

  async function changeCode(text) {
    const code = text
      .replace(/[^a-z0-9]/gi, '')
      .toUpperCase()
      .slice(0, CODE_LENGTH);
    if (code === value) {
      return;
    }
    setFieldTouched(name, false, false);
    await setFieldValue(name, code);
    if (code.length === CODE_LENGTH && !isSubmitting) {
      submitForm();
    }
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View>
        <Row aria-hidden>
          {Array.from({length: CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              style={[
                boxStyle,
                styles.box,
                index === value.length && [styles.activeBox, {borderColor: palette.control}],
              ]}>
              <Text variant="title" maxFontSizeMultiplier={1.4}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={changeCode}
          autoFocus
          autoCorrect={false}
          caretHidden
          enterKeyHint="done"
          style={styles.input}
          {...inputProps}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {flex: 1, height: 56, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 0},
  activeBox: {borderWidth: 2},
  // iOS ignores touches on a view whose opacity is below 0.01.
  input: {position: 'absolute', inset: 0, opacity: 0.02, color: colors.transparent},
});
