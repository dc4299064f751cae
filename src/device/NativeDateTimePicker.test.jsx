import DateTimePicker from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {DeviceContext} from '../context/DeviceContext';
import NativeDateTimePicker from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('react-native-localize', () => ({uses24HourClock: () => true}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

test.each([
  ['date', '2027-03-01', '2027-03-14'],
  ['time', '09:00', '02:30'],
])('a picked %s closes with its wall-clock value', (mode, value, expected) => {
  const onClose = jest.fn();
  render(
    <DeviceContext value={{}}>
      <NativeDateTimePicker title="Start" mode={mode} value={value} onClose={onClose} />
    </DeviceContext>,
  );

  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    new Date('2027-03-14T02:30:00Z'),
  );
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));
  }

  expect(onClose).toHaveBeenCalledWith(expected);
});
