import {StyleSheet} from 'react-native';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import FieldFrame, {useFormField} from './FieldFrame';

/** A field that opens a picker. `pickValue(current)` resolves with undefined if cancelled. */
export default function SelectField({
  name,
  label,
  hint,
  placeholder = 'Choose',
  formatValue,
  pickValue,
  onChange,
}) {
  const {value, changeValue, error, boxStyle} = useFormField(name);
  const text = value && formatValue(value);

  async function openPicker() {
    const newValue = await pickValue(value);
    if (newValue !== undefined) {
      (onChange ?? changeValue)(newValue);
    }
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        label={`${label}: ${text || placeholder}`}
        style={[boxStyle, styles.select]}
        onPress={openPicker}>
        <Text variant="input" secondary={!text} numberOfLines={3}>
          {text || placeholder}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  select: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
});
