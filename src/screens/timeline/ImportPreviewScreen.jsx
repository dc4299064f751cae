import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {v7 as generateUuid} from 'uuid';
import Button from '../../components/Button';
import ChoiceChips from '../../components/ChoiceChips';
import EmptyState from '../../components/EmptyState';
import Footer from '../../components/Footer';
import Header from '../../components/Header';
import LoadingState from '../../components/LoadingState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import {List} from '../../components/ScrollViews';
import {useEventActions} from '../../hooks/useEventActions';
import {requestImportPreview} from '../../store/requestActions';
import {sortBy} from '../../utils/collections';
import {describeError, isRefusal} from '../../utils/errors';
import {formatCount} from '../../utils/text';
import ImportColumns from './ImportColumns';
import ImportRow from './ImportRow';

/** Requests a new preview whenever `options`, which is `{fields?, sheetName?}`, changes. */
function useImportPreview(eventId, file, options) {
  const dispatch = useDispatch();
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    setResult({});
    dispatch(requestImportPreview({eventId, file, ...options})).then(
      preview => isCurrent && setResult({preview}),
      error => isCurrent && setResult({error}),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, eventId, file, options]);
  return result;
}

function Preview({preview, onChangeOptions, onImport}) {
  const {columns, rows, skippedRows, sheetName, sheetNames} = preview;
  const moments = rows.filter(row => row.moment).map(row => row.moment);
  const errorCount = rows.length - moments.length;

  return (
    <>
      <List
        data={sortBy([...rows, ...skippedRows], row => row.rowNumber)}
        keyExtractor={row => String(row.rowNumber)}
        onRefresh={undefined}
        header={
          <>
            {sheetNames.length > 1 && (
              <ChoiceChips
                label="Worksheet"
                options={sheetNames.map(name => ({value: name, label: name}))}
                value={sheetName}
                onChange={name => onChangeOptions({sheetName: name})}
              />
            )}
            <ImportColumns
              columns={columns}
              onChange={fields => onChangeOptions({fields, sheetName: sheetName ?? ''})}
            />
            {errorCount > 0 && (
              <Notice
                tone="warning"
                text={`${formatCount(errorCount, 'row')} can’t be read and won’t be imported.`}
              />
            )}
          </>
        }
        renderItem={({item}) => <ImportRow row={item} />}
      />
      <Footer>
        <Button
          label={`Import ${formatCount(moments.length, 'moment')}`}
          disabled={moments.length === 0}
          onPress={() => onImport(moments)}
        />
      </Footer>
    </>
  );
}

export default function ImportPreviewScreen({navigation, route}) {
  const {eventId, file} = route.params;
  const {submitWrite} = useEventActions();
  const [options, setOptions] = useState({});
  const {preview, error} = useImportPreview(eventId, file, options);

  async function importMoments(moments) {
    await submitWrite({
      type: 'createMoments',
      description: `Import of ${formatCount(moments.length, 'moment')}`,
      moments: moments.map(moment => ({...moment, id: generateUuid()})),
    });
    navigation.popTo('EventHome', {eventId});
  }

  return (
    <Screen>
      <Header title="Check the import" subtitle="Nothing is saved until you confirm." />
      {preview && (
        <Preview preview={preview} onChangeOptions={setOptions} onImport={importMoments} />
      )}
      {error && (
        <EmptyState
          icon="alert-circle-outline"
          title="Couldn’t read that"
          hint={describeError(error)}>
          {isRefusal(error) ? (
            <Button label="Try another" onPress={() => navigation.goBack()} />
          ) : (
            <Button label="Retry" onPress={() => setOptions({...options})} />
          )}
        </EmptyState>
      )}
      {!preview && !error && <LoadingState />}
    </Screen>
  );
}
