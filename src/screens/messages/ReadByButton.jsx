import Button from '../../components/Button';
import {useEvent} from '../../context/EventContext';
import {useOverlays} from '../../context/OverlayContext';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {selectMembersById} from '../../store/membersSlice';
import {sortBy} from '../../utils/collections';

/** Lists who has read a broadcast. Choosing a name opens the direct thread. */
export default function ReadByButton({recipients}) {
  const {event} = useEvent();
  const {openScreen} = useEventActions();
  const {chooseOption} = useOverlays();
  const membersById = useEventSelector(selectMembersById);
  const title = `Read by ${recipients.filter(recipient => recipient.hasRead).length} of ${recipients.length}`;

  async function showRecipients() {
    const options = sortBy(recipients, recipient => recipient.hasRead).map(({id, hasRead}) => ({
      value: id,
      label: membersById[id]?.displayName,
      detail: hasRead ? 'Read' : 'Not read yet',
      icon: hasRead ? 'checkmark-done' : 'ellipse-outline',
    }));
    const threadKey = await chooseOption({
      title,
      options,
      emptyText: 'Nobody else has joined yet.',
    });
    return threadKey && threadKey !== event.memberId && openScreen('Thread', {threadKey});
  }

  return <Button compact variant="text" label={title} onPress={showRecipients} />;
}
