import {useFormikContext} from 'formik';
import {object} from 'yup';
import CheckboxRow from '../../components/CheckboxRow';
import Chip from '../../components/Chip';
import ChoiceChips from '../../components/ChoiceChips';
import EmptyState from '../../components/EmptyState';
import Footer from '../../components/Footer';
import Form, {SubmitButton, SubmitError} from '../../components/forms/Form';
import StepperField from '../../components/forms/StepperField';
import Header from '../../components/Header';
import {Row} from '../../components/Layout';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import {List} from '../../components/ScrollViews';
import Text from '../../components/Text';
import {useEvent} from '../../context/EventContext';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {selectMembersById} from '../../store/membersSlice';
import {selectMoments} from '../../store/timelineSlice';
import {toggleValue} from '../../utils/collections';
import {describeError} from '../../utils/errors';
import {formatCount} from '../../utils/text';
import {addMinutes} from '../../utils/time';
import {formatDuration} from '../../utils/timeFormat';
import {createIntegerSchema, parseInteger} from '../../utils/validation';
import {listDefaultShiftIds, listShiftCandidates, planShift} from './momentMoves';
import {useMomentActions} from './useMomentActions';

const DIRECTIONS = [
  {value: 'later', label: 'Running late'},
  {value: 'earlier', label: 'Running early'},
];
const PRESET_MINUTES = ['5', '10', '15', '20', '30'].map(value => ({value, label: value}));
/** `toggledIds` are the rows whose inclusion differs from the default. */
const INITIAL_VALUES = {direction: 'later', minutes: '15', toggledIds: []};
const MINUTES_ERROR = 'Enter the number of minutes.';
const schema = object({
  minutes: createIntegerSchema('DurationMin').min(1, MINUTES_ERROR).required(MINUTES_ERROR),
});

function ShiftRow({moment, isIncluded, offsetMin, onToggle}) {
  const {formatter} = useEvent();
  const membersById = useEventSelector(selectMembersById);
  const time = formatter.formatDateTime(moment.startsAt);

  if (moment.isFixed) {
    return (
      <ListRow
        title={moment.title}
        detail={`Stays at ${time}`}
        trailing={<Chip label="Fixed" icon="lock-closed" />}
      />
    );
  }
  const vendorNames = moment.taggedVendorIds.map(id => membersById[id]?.displayName).join(', ');
  return (
    <CheckboxRow
      title={moment.title}
      detail={vendorNames}
      detailLineCount={2}
      isChecked={isIncluded}
      onPress={onToggle}>
      <Row wrap>
        <Text variant="detail" secondary tabular struckThrough={isIncluded}>
          {isIncluded ? formatter.formatTime(moment.startsAt) : `Stays at ${time}`}
        </Text>
        {isIncluded && (
          <Text variant="chip" tabular>
            {formatter.formatRelativeTo(addMinutes(moment.startsAt, offsetMin), moment.startsAt)}
          </Text>
        )}
      </Row>
    </CheckboxRow>
  );
}

function ShiftPreview({candidates, plan}) {
  const {values, setValues} = useFormikContext();
  const changeValues = patch => {
    setValues({...values, ...patch});
  };

  return (
    <>
      <List
        data={candidates}
        onRefresh={undefined}
        header={
          <>
            <ChoiceChips
              label="Direction"
              options={DIRECTIONS}
              value={values.direction}
              onChange={direction => changeValues({direction})}
            />
            <StepperField name="minutes" label="Minutes" step={5} />
            <ChoiceChips
              label="Common delays"
              options={PRESET_MINUTES}
              value={values.minutes}
              onChange={minutes => changeValues({minutes})}
            />
            {plan.warnings.length > 0 && <Notice tone="warning" text={plan.warnings.join('\n')} />}
          </>
        }
        renderItem={({item}) => (
          <ShiftRow
            moment={item}
            isIncluded={plan.includedIds.includes(item.id)}
            offsetMin={plan.offsetMin}
            onToggle={() => changeValues({toggledIds: toggleValue(values.toggledIds, item.id)})}
          />
        )}
      />
      <Footer>
        <SubmitError />
        {plan.outOfBoundsMoment && (
          <Notice
            tone="error"
            text={`${plan.outOfBoundsMoment.title} can’t move that far. ${describeError({code: 'moment_out_of_bounds'})}`}
          />
        )}
        <Text variant="detail" secondary centered>
          {formatCount(plan.vendorIds.length, 'vendor')} will be notified
        </Text>
        <SubmitButton
          label={`Shift ${formatCount(plan.moves.length, 'moment')}`}
          disabled={plan.moves.length === 0 || Boolean(plan.outOfBoundsMoment)}
        />
      </Footer>
    </>
  );
}

function ShiftForm({moments, firstMoment}) {
  const {event} = useEvent();
  const {closeScreen} = useEventActions();
  const {moveMoments} = useMomentActions();
  const candidates = listShiftCandidates(moments, firstMoment);

  function createPlan({direction, minutes, toggledIds}) {
    const magnitude = schema.isValidSync({minutes}) ? parseInteger(minutes) : 0;
    const offsetMin = direction === 'later' ? magnitude : -magnitude;
    const includedIds = toggledIds.reduce(toggleValue, listDefaultShiftIds(candidates));
    return {offsetMin, includedIds, ...planShift({event, moments, includedIds, offsetMin})};
  }

  async function submitShift(values) {
    const {moves, offsetMin} = createPlan(values);
    await moveMoments(
      moves,
      `${formatCount(moves.length, 'moment')} ${formatDuration(Math.abs(offsetMin))} ${values.direction}`,
    );
    closeScreen();
  }

  return (
    <Form initialValues={INITIAL_VALUES} schema={schema} onSubmit={submitShift}>
      {({values}) => <ShiftPreview candidates={candidates} plan={createPlan(values)} />}
    </Form>
  );
}

export default function ShiftScreen({route}) {
  const moments = useEventSelector(selectMoments);
  const firstMoment = moments.find(moment => moment.id === route.params.momentId);
  return (
    <Screen palette="primary">
      <Header title="Shift the timeline" subtitle={firstMoment && `From ${firstMoment.title}`} />
      {firstMoment ? (
        <ShiftForm moments={moments} firstMoment={firstMoment} />
      ) : (
        <EmptyState icon="trash-outline" title="This moment was deleted" />
      )}
    </Screen>
  );
}
