import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import {Row} from '../../components/Layout';
import Screen from '../../components/Screen';
import {List} from '../../components/ScrollViews';
import Text from '../../components/Text';
import {useDevice} from '../../context/DeviceContext';
import {useEvent} from '../../context/EventContext';
import {useEventSelector} from '../../hooks/useEventSelector';
import {selectVendors} from '../../store/membersSlice';
import {selectAnswers, selectQuestions} from '../../store/requirementsSlice';
import {tones} from '../../theme';
import {toggleValue} from '../../utils/collections';
import {getQuestionIcon} from '../../utils/questions';
import {formatAnswer, summarizeQuestion} from './answers';

const MIN_COLLAPSED_VENDOR_COUNT = 20;

function describeUnanswered({unansweredVendors}) {
  return unansweredVendors.length > 0
    ? `Not answered: ${unansweredVendors.map(vendor => vendor.displayName).join(', ')}`
    : null;
}

function formatSummaryText(summary, formatter) {
  const {label, answerType, total, responses} = summary;
  return [
    total === undefined ? label : `${label}: ${total}`,
    ...responses.map(
      ({vendor, value}) => `- ${vendor.displayName}: ${formatAnswer(answerType, value, formatter)}`,
    ),
    describeUnanswered(summary),
  ]
    .filter(Boolean)
    .join('\n');
}

function ResponseList({summary}) {
  const {formatter} = useEvent();
  const unansweredText = describeUnanswered(summary);
  return (
    <>
      {summary.responses.map(({vendor, value, hasOverlap}) => (
        <Row key={vendor.id} wrap>
          <Text secondary style={styles.label}>
            {vendor.displayName}
          </Text>
          <Text tabular>{formatAnswer(summary.answerType, value, formatter)}</Text>
          {hasOverlap && <Chip label="Overlap" icon="warning" tone="warning" />}
        </Row>
      ))}
      {unansweredText && (
        <Text variant="detail" color={tones.warning.color}>
          {unansweredText}
        </Text>
      )}
    </>
  );
}

function SummaryCard({summary, isExpanded, onToggle}) {
  const vendorCount = summary.responses.length + summary.unansweredVendors.length;
  const isCollapsible = vendorCount >= MIN_COLLAPSED_VENDOR_COUNT;
  return (
    <Card>
      <Row>
        <Icon name={getQuestionIcon(summary)} />
        <Text role="heading" variant="rowTitle" style={styles.label}>
          {summary.label}
        </Text>
        {summary.total !== undefined && (
          <Text variant="title" tabular>
            {summary.total}
          </Text>
        )}
      </Row>
      {isCollapsible && (
        <Button
          compact
          variant="secondary"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={`${summary.responses.length} of ${vendorCount} answered`}
          aria-expanded={isExpanded}
          onPress={onToggle}
        />
      )}
      {(isExpanded || !isCollapsible) && <ResponseList summary={summary} />}
    </Card>
  );
}

export default function TotalsScreen() {
  const {system} = useDevice();
  const {event, formatter} = useEvent();
  const [expandedIds, setExpandedIds] = useState([]);
  const vendors = useEventSelector(selectVendors);
  const answers = useEventSelector(selectAnswers);
  const summaries = useEventSelector(selectQuestions)
    .map(question => ({...question, ...summarizeQuestion(question, vendors, answers)}))
    .filter(summary => summary.responses.length + summary.unansweredVendors.length > 0);

  const shareTotals = () =>
    system.shareText(
      [event.name, ...summaries.map(summary => formatSummaryText(summary, formatter))].join('\n\n'),
    );

  return (
    <Screen>
      <Header title="Totals" subtitle="For the venue and the caterer">
        {summaries.length > 0 && (
          <IconButton icon="share-outline" label="Share totals" onPress={shareTotals} />
        )}
      </Header>
      <List
        data={summaries}
        renderItem={({item}) => (
          <SummaryCard
            summary={item}
            isExpanded={expandedIds.includes(item.id)}
            onToggle={() => setExpandedIds(toggleValue(expandedIds, item.id))}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="calculator-outline"
            title="Nothing to add up yet"
            hint="Totals appear once you’ve invited vendors."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  label: {flexGrow: 1},
});
