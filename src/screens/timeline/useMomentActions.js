import {useMemo} from 'react';
import {useStore} from 'react-redux';
import {useDevice} from '../../context/DeviceContext';
import {useEvent} from '../../context/EventContext';
import {useOverlays} from '../../context/OverlayContext';
import {useEventActions} from '../../hooks/useEventActions';
import {selectMoments} from '../../store/timelineSlice';
import {formatCount} from '../../utils/text';
import {computeReorderMoves, computeUndoMoves} from './momentMoves';

/** The functions read the timeline when called, so they are stable and rows need not re-render. */
export function useMomentActions() {
  const store = useStore();
  const {showToast} = useDevice();
  const {
    eventId,
    event: {memberId},
  } = useEvent();
  const {enqueueWrites, openScreen} = useEventActions();
  const {confirmAction, showMenu} = useOverlays();

  return useMemo(() => {
    const getMoments = () => selectMoments(store.getState(), eventId);

    async function moveMoments(moves, description) {
      const undoWrite = {
        type: 'moveMoments',
        description: `Undo of “${description}”`,
        moves: computeUndoMoves(moves, getMoments()),
      };
      await enqueueWrites({type: 'moveMoments', description, moves});
      showToast({
        title: description,
        action: {label: 'Undo', onPress: () => enqueueWrites(undoWrite)},
      });
    }

    function confirmMoments(moments) {
      return enqueueWrites({
        type: 'confirmMoments',
        description: `Confirmation of ${moments.length === 1 ? `“${moments[0].title}”` : formatCount(moments.length, 'moment')}`,
        vendorId: memberId,
        moments: moments.map(({id, startsAt}) => ({id, startsAt})),
      });
    }

    async function deleteMoment({id, title, taggedVendorIds}) {
      const text =
        taggedVendorIds.length > 0
          ? 'Its vendors will be notified.'
          : 'It will be removed for everyone.';
      if (
        await confirmAction({
          title: `Delete “${title}”?`,
          text,
          confirmLabel: 'Delete',
          isDestructive: true,
        })
      ) {
        await enqueueWrites({
          type: 'deleteMoment',
          description: `Deletion of “${title}”`,
          momentId: id,
        });
      }
    }

    /** Returns the moment and its neighbor at `indexOffset`, in order, if they share a phase. */
    function findReorderPair(momentId, indexOffset) {
      const moments = getMoments();
      const index = moments.findIndex(moment => moment.id === momentId);
      const firstIndex = Math.min(index, index + indexOffset);
      const pair = [moments[firstIndex], moments[firstIndex + 1]];
      return pair.every(
        moment => moment && Number.isFinite(moment.sortKey) && moment.phase === pair[0].phase,
      )
        ? pair
        : null;
    }

    function reorderMoment({id, title}, indexOffset) {
      const pair = findReorderPair(id, indexOffset);
      return pair && moveMoments(computeReorderMoves(...pair), `Moved ${title}`);
    }

    function showMomentMenu(moment) {
      const momentId = moment.id;
      return showMenu(moment.title, [
        {
          label: 'Running late or early',
          icon: 'timer-outline',
          run: () => openScreen('Shift', {momentId}),
        },
        {label: 'Edit', icon: 'create-outline', run: () => openScreen('MomentForm', {momentId})},
        findReorderPair(momentId, -1) && {
          label: 'Move up',
          icon: 'arrow-up-outline',
          run: () => reorderMoment(moment, -1),
        },
        findReorderPair(momentId, 1) && {
          label: 'Move down',
          icon: 'arrow-down-outline',
          run: () => reorderMoment(moment, 1),
        },
        {label: 'Delete', icon: 'trash-outline', run: () => deleteMoment(moment)},
      ]);
    }

    return {moveMoments, confirmMoments, showMomentMenu};
  }, [confirmAction, enqueueWrites, eventId, memberId, openScreen, showMenu, showToast, store]);
}
