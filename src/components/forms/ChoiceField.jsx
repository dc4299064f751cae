import ChoiceChips from '../ChoiceChips';
import FieldFrame, {useFormField} from './FieldFrame';

export default function ChoiceField({name, label, hint, options, onChange}) {
  const {value, changeValue, error} = useFormField(name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <ChoiceChips
        label={label}
        options={options}
        value={value}
        onChange={onChange ?? changeValue}
      />
    </FieldFrame>
  );
}
