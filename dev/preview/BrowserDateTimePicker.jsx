import {useState} from 'react';
import PickerSheet from '../../src/components/overlays/PickerSheet';

const INPUT_STYLE = {padding: 12, font: '20px system-ui'};

export default function BrowserDateTimePicker({title, mode, value: initialValue, onClose}) {
  const [value, setValue] = useState(initialValue);
  return (
    <PickerSheet
      title={title}
      onCancel={() => onClose()}
      onDone={() => onClose(value || undefined)}>
      <input
        aria-label={title}
        type={mode}
        max="2199-12-31"
        value={value}
        style={INPUT_STYLE}
        onChange={event => setValue(event.target.value)}
      />
    </PickerSheet>
  );
}
