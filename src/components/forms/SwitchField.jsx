import SwitchRow from '../SwitchRow';
import {useFormField} from './FieldFrame';

export default function SwitchField({name, label, hint}) {
  const {value, changeValue} = useFormField(name);
  return <SwitchRow title={label} detail={hint} value={value} onChange={changeValue} />;
}
