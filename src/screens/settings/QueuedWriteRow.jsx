import {useDispatch, useSelector} from 'react-redux';
import Button from '../../components/Button';
import {Row} from '../../components/Layout';
import ListRow from '../../components/ListRow';
import {useOverlays} from '../../context/OverlayContext';
import {useTimeFormatter} from '../../hooks/useTimeFormatter';
import {selectEvent} from '../../store/eventsSlice';
import {discardWrite, retryWrite} from '../../store/writeActions';
import {joinDetails} from '../../utils/text';

export default function QueuedWriteRow({write}) {
  const dispatch = useDispatch();
  const {confirmAction} = useOverlays();
  const {formatDateTime} = useTimeFormatter();
  const eventName = useSelector(state => selectEvent(state, write.eventId)?.name);

  async function confirmDiscard() {
    if (
      await confirmAction({
        title: 'Discard this change?',
        text: write.description,
        confirmLabel: 'Discard',
        isDestructive: true,
      })
    ) {
      await dispatch(discardWrite(write));
    }
  }

  return (
    <ListRow
      icon={write.hasFailed ? 'alert-circle-outline' : 'time-outline'}
      title={write.description}
      detail={joinDetails(eventName, formatDateTime(write.createdAt))}>
      <Row wrap>
        <Button
          compact
          label="Retry"
          accessibilityLabel={`Retry ${write.description}`}
          onPress={() => dispatch(retryWrite(write))}
        />
        <Button
          compact
          variant="secondary"
          label="Discard"
          accessibilityLabel={`Discard ${write.description}`}
          onPress={confirmDiscard}
        />
      </Row>
    </ListRow>
  );
}
