import DateTimePicker from '@react-native-community/datetimepicker';
import {useCallback, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {uses24HourClock} from 'react-native-localize';
import PickerSheet from '../components/overlays/PickerSheet';
import {colors} from '../theme';

/** The picker runs in UTC, so that the device's zone cannot alter the wall-clock value. */
function toPickerDate(mode, value) {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function toValue(mode, date) {
  return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

/** Edits a `YYYY-MM-DD` date or an `HH:mm` time. `onClose` gets no value if the user cancels. */
export default function NativeDateTimePicker({title, mode, value, onClose}) {
  const [date, setDate] = useState(() => toPickerDate(mode, value));
  // The Android dialog reopens whenever a callback changes.
  const acceptDate = useCallback((_, newDate) => onClose(toValue(mode, newDate)), [mode, onClose]);
  const cancelPicker = useCallback(() => onClose(), [onClose]);

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode={mode}
        value={date}
        timeZoneName="UTC"
        is24Hour={uses24HourClock()}
        onValueChange={acceptDate}
        onDismiss={cancelPicker}
      />
    );
  }
  return (
    <PickerSheet title={title} onCancel={cancelPicker} onDone={() => acceptDate(null, date)}>
      <DateTimePicker
        mode={mode}
        value={date}
        timeZoneName="UTC"
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant="light"
        accentColor={colors.primary}
        style={styles.picker}
        onValueChange={(_, newDate) => setDate(newDate)}
      />
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
