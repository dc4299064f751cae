import Chip from '../../components/Chip';
import {Row} from '../../components/Layout';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import {useEvent} from '../../context/EventContext';
import {useEventSelector} from '../../hooks/useEventSelector';
import {selectMembersById} from '../../store/membersSlice';
import {PHASES} from '../../utils/moments';
import {joinDetails} from '../../utils/text';

const ASSUMPTION_LABELS = {
  afternoon: 'Assumed PM',
  next_day: 'Assumed next day',
  nearest_date: 'Assumed nearest date',
  same_day: 'Assumed same day',
};

function describeRowError({code, value}) {
  return {
    missing_time: 'it has no start time.',
    missing_title: 'it has no title.',
    unreadable_date: `“${value}” isn’t a date.`,
    unreadable_time: `“${value}” isn’t a time.`,
    unreadable_duration: `“${value}” isn’t a duration.`,
    duration_out_of_range: `${value} is longer than 24 hours.`,
    end_before_start: `it ends at ${value}, before it starts.`,
    out_of_bounds: `${value} is too far from the event.`,
    title_too_long: 'its title is longer than 120 characters.',
    note_too_long: 'its note is longer than 2,000 characters.',
  }[code];
}

export default function ImportRow({row}) {
  const {formatter} = useEvent();
  const membersById = useEventSelector(selectMembersById);
  const {rowNumber, text, moment, error, assumptions, unmatchedVendorNames} = row;

  if (error) {
    return (
      <Notice tone="error" text={`Row ${rowNumber}: ${describeRowError(error)}`}>
        <Text variant="detail" secondary numberOfLines={2}>
          {text}
        </Text>
      </Notice>
    );
  }
  if (!moment) {
    return (
      <Text variant="detail" secondary numberOfLines={2}>
        Row {rowNumber}, read as a heading: {text}
      </Text>
    );
  }
  return (
    <ListRow
      title={moment.title}
      detail={joinDetails(
        formatter.formatShortDate(moment.startsAt),
        formatter.formatPeriod(moment),
        moment.note,
      )}>
      <Row wrap gap="xs">
        <Chip label={PHASES[moment.phase].label} />
        {moment.isFixed && <Chip label="Fixed" icon="lock-closed" />}
        {moment.taggedVendorIds.map(id => (
          <Chip key={id} icon="person-outline" label={membersById[id]?.displayName} />
        ))}
        {unmatchedVendorNames.length > 0 && (
          <Chip
            tone="warning"
            icon="help-circle"
            label={`No vendor: ${unmatchedVendorNames.join(', ')}`}
          />
        )}
        {assumptions.map(assumption => (
          <Chip
            key={assumption}
            tone="warning"
            icon="alert-circle"
            label={ASSUMPTION_LABELS[assumption]}
          />
        ))}
      </Row>
    </ListRow>
  );
}
