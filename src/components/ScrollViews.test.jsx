import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text, View} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {createTestDevice} from '../../__tests__/support/testDevice';
import {createStore} from '../store/createStore';
import {List} from './ScrollViews';

/** The sizes that FlashList's Jest set-up reports. */
const VIEWPORT_SIZE = {width: 400, height: 900};
const ROW_HEIGHT = 100;

jest.useFakeTimers();

/** Renders a row for each character of `ids`. An uppercase one is a heading. */
function TestList({ids}) {
  return (
    <List
      testID="list"
      data={[...ids].map(id => ({id}))}
      getItemType={({id}) => (id === id.toUpperCase() ? 'heading' : 'row')}
      renderItem={({item}) => <Text>{item.id}</Text>}
    />
  );
}

function renderList(ids) {
  const store = createStore({device: createTestDevice()});
  render(<TestList ids={ids} />, {
    wrapper: ({children}) => (
      <Provider store={store}>
        <SafeAreaInsetsContext value={{bottom: 0}}>{children}</SafeAreaInsetsContext>
      </Provider>
    ),
  });
}

function scrollToEnd(rowCount) {
  const height = rowCount * ROW_HEIGHT;
  fireEvent.scroll(screen.getByTestId('list'), {
    nativeEvent: {
      contentOffset: {x: 0, y: height - VIEWPORT_SIZE.height},
      contentSize: {...VIEWPORT_SIZE, height},
      layoutMeasurement: VIEWPORT_SIZE,
    },
  });
}

/** `fireEvent` ignores an unmounted view, so a late event is delivered to the handler itself. */
function getCellLayoutHandler(id) {
  let element = screen.getByText(id);
  while (element.type !== View) {
    element = element.parent;
  }
  return element.props.onLayout;
}

test('ignores a layout event that arrives after its row was removed', () => {
  renderList('ab');
  const handleLayout = getCellLayoutHandler('b');

  screen.rerender(<TestList ids="a" />);

  expect(() => handleLayout({nativeEvent: {layout: {width: 400, height: 0}}})).not.toThrow();
});

test('accepts a layout event that arrives after its row moved to a lower index', () => {
  renderList('ab');
  const handleLayout = getCellLayoutHandler('b');

  screen.rerender(<TestList ids="b" />);

  expect(() => handleLayout({nativeEvent: {layout: {width: 400, height: 0}}})).not.toThrow();
});

test('renders without an error when a scrolled list shrinks and is reordered', () => {
  const ids = 'BdrmsfAkChcpotbui';
  renderList(ids);
  scrollToEnd(ids.length);
  // React retries a render that throws, and reports the first error to the process.
  const handleError = jest.fn();
  process.once('uncaughtException', handleError);

  screen.rerender(<TestList ids="iAhDlacgCBqesnd" />);

  process.off('uncaughtException', handleError);
  expect(handleError).not.toHaveBeenCalled();
});
