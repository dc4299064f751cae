import Icon from './Icon';
import ListRow from './ListRow';

export default function CheckboxRow({isChecked, ...props}) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      trailing={<Icon name={isChecked ? 'checkbox' : 'square-outline'} size={24} />}
      {...props}
    />
  );
}
