import {useState} from 'react';
import {FlatList} from 'react-native';
import {toggleValue} from '../../utils/collections';
import {joinDetails, matchesQuery} from '../../utils/text';
import Button from '../Button';
import CheckboxRow from '../CheckboxRow';
import Icon from '../Icon';
import ListRow from '../ListRow';
import SearchInput from '../SearchInput';
import Text from '../Text';
import Sheet from './Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

/**
 * Lists `options`, each `{value, label, detail?, icon?, keywords?}`. It closes with the chosen
 * value or, if `initialValues` is given, with the list of checked values.
 */
export default function OptionSheet({
  title,
  options,
  selectedValue,
  initialValues,
  emptyText = 'Nothing matches.',
  onClose,
}) {
  const [query, setQuery] = useState('');
  const [values, setValues] = useState(initialValues);
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;

  function renderOption({item: {value, label, detail, icon}}) {
    const rowProps = {title: label, label, detail, icon};
    if (values) {
      return (
        <CheckboxRow
          {...rowProps}
          isChecked={values.includes(value)}
          onPress={() => setValues(toggleValue(values, value))}
        />
      );
    }
    return (
      <ListRow
        {...rowProps}
        trailing={value === selectedValue && <Icon name="checkmark" />}
        onPress={() => onClose(value)}
      />
    );
  }

  return (
    <Sheet title={title} fullHeight={isSearchable} onDismiss={() => onClose(values)}>
      {isSearchable && <SearchInput label="Search" value={query} onChangeText={setQuery} />}
      <FlatList
        data={options.filter(({label, detail, keywords}) =>
          matchesQuery(joinDetails(label, detail, keywords), query),
        )}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={MIN_SEARCHABLE_OPTION_COUNT}
        windowSize={5}
        renderItem={renderOption}
        ListEmptyComponent={<Text secondary>{emptyText}</Text>}
      />
      {values && <Button label="Done" onPress={() => onClose(values)} />}
    </Sheet>
  );
}
