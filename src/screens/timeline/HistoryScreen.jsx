import {useCallback, useEffect, useState} from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import {List} from '../../components/ScrollViews';
import Text from '../../components/Text';
import {useEvent} from '../../context/EventContext';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {fetchMomentChanges} from '../../services/timelineService';
import {selectMembersById} from '../../store/membersSlice';
import {describeError} from '../../utils/errors';
import {joinDetails} from '../../utils/text';
import {describeChange} from './changeDescription';

const PAGE_SIZE = 100;

function ChangeList() {
  const {formatter} = useEvent();
  const {sendRequest} = useEventActions();
  const membersById = useEventSelector(selectMembersById);
  const [{changes, hasMore, error}, setHistory] = useState({});

  const loadPageAfter = useCallback(
    async newerChanges => {
      const page = await sendRequest(fetchMomentChanges, {
        before: newerChanges[newerChanges.length - 1]?.id,
      });
      setHistory({changes: [...newerChanges, ...page], hasMore: page.length === PAGE_SIZE});
    },
    [sendRequest],
  );
  const loadFirstPage = useCallback(
    () =>
      loadPageAfter([]).catch(loadError => setHistory(history => ({...history, error: loadError}))),
    [loadPageAfter],
  );

  useEffect(() => {
    loadFirstPage();
  }, [loadFirstPage]);

  if (!changes && error) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Couldn’t load the history"
        hint={describeError(error)}>
        <Button label="Retry" onPress={loadFirstPage} />
      </EmptyState>
    );
  }
  if (!changes) {
    return <LoadingState />;
  }
  return (
    <List
      data={changes}
      onRefresh={loadFirstPage}
      renderItem={({item: change}) => (
        <ListRow title={(change.after ?? change.before).title}>
          <Text>{describeChange(change, formatter, membersById).join('\n')}</Text>
          <Text variant="caption" secondary>
            {joinDetails(
              membersById[change.changedBy]?.displayName,
              formatter.formatDateTime(change.changedAt),
            )}
          </Text>
        </ListRow>
      )}
      ListFooterComponent={
        hasMore ? (
          <Button
            variant="text"
            label="Show older changes"
            onPress={() => loadPageAfter(changes)}
          />
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="receipt-outline"
          title="No changes yet"
          hint="Each change is listed here with who made it."
        />
      }
    />
  );
}

export default function HistoryScreen() {
  const {event, isOrganizer} = useEvent();
  return (
    <Screen>
      <Header
        title={isOrganizer ? 'Timeline history' : 'Changes to my moments'}
        subtitle={event.name}
      />
      <ChangeList />
    </Screen>
  );
}
