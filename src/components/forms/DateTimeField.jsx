import {useDevice} from '../../context/DeviceContext';
import {useOverlays} from '../../context/OverlayContext';
import {useTimeFormatter} from '../../hooks/useTimeFormatter';
import {formatCalendarDate} from '../../utils/timeFormat';
import SelectField from './SelectField';

/** Edits a wall-clock `date` or `time`. While the field is empty, the picker opens at `defaultValue`. */
export default function DateTimeField({mode, defaultValue, ...props}) {
  const {DateTimePicker} = useDevice();
  const {openOverlay} = useOverlays();
  const {formatWallClockTime} = useTimeFormatter();
  return (
    <SelectField
      formatValue={mode === 'date' ? formatCalendarDate : formatWallClockTime}
      pickValue={value =>
        openOverlay(DateTimePicker, {title: props.label, mode, value: value || defaultValue})
      }
      {...props}
    />
  );
}
