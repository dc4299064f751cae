import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import ChoiceChips from '../../components/ChoiceChips';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import {Column, Row} from '../../components/Layout';
import LoadingState from '../../components/LoadingState';
import ProgressBar from '../../components/ProgressBar';
import {ScrollBody} from '../../components/ScrollViews';
import Text from '../../components/Text';
import {useEvent} from '../../context/EventContext';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {selectRequests, selectSubmissions} from '../../store/documentsSlice';
import {spacing} from '../../theme';
import {needsReview, needsUpload} from '../../utils/documents';
import ApplyVenueRulesButton from './ApplyVenueRulesButton';
import DocumentGrid from './DocumentGrid';
import {useRequestActions} from './useRequestActions';

const FILTER_PREDICATES = {review: needsReview, missing: needsUpload};
const FILTERS = [
  {value: 'all', label: 'All'},
  {value: 'review', label: 'To review'},
  {value: 'missing', label: 'Missing'},
];

export default function DocumentsScreen() {
  const {event} = useEvent();
  const {openScreen} = useEventActions();
  const {remindEveryone} = useRequestActions();
  const requests = useEventSelector(selectRequests);
  const submissions = useEventSelector(selectSubmissions);
  const [filter, setFilter] = useState('all');

  if (!requests) {
    return <LoadingState />;
  }
  if (requests.length === 0) {
    return (
      <ScrollBody refreshable>
        <EmptyState
          icon="shield-checkmark-outline"
          title="No documents requested"
          hint="Ask for a certificate of insurance once, and Muster does the chasing.">
          <Button icon="add" label="New request" onPress={() => openScreen('RequestForm')} />
          <ApplyVenueRulesButton requests={requests} />
        </EmptyState>
      </ScrollBody>
    );
  }

  const {approvedCount, requiredCount} = event.compliance;
  return (
    <>
      <Column gap="ms" style={styles.summary}>
        <Row gap="md">
          <Column fill gap="xs">
            <Text variant="rowTitle" tabular>{`${approvedCount}/${requiredCount} documents`}</Text>
            <ProgressBar
              label="Required documents approved"
              tone="success"
              fraction={requiredCount && approvedCount / requiredCount}
            />
          </Column>
          <Button
            compact
            icon="add"
            label="New request"
            onPress={() => openScreen('RequestForm')}
          />
        </Row>
        <Row>
          <ChoiceChips
            fill
            label="Show documents"
            options={FILTERS}
            value={filter}
            onChange={setFilter}
          />
          {submissions.some(needsUpload) && (
            <IconButton
              icon="notifications-outline"
              label="Remind everyone missing"
              onPress={() => remindEveryone()}
            />
          )}
        </Row>
        <ApplyVenueRulesButton compact requests={requests} />
      </Column>
      <DocumentGrid
        key={filter}
        requests={requests}
        submissions={submissions}
        isIncluded={FILTER_PREDICATES[filter]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {paddingVertical: spacing.ms, paddingHorizontal: spacing.md},
});
