import {useDevice} from '../../context/DeviceContext';
import {useOverlays} from '../../context/OverlayContext';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import * as briefService from '../../services/briefService';
import {selectMembersById} from '../../store/membersSlice';
import {formatCount} from '../../utils/text';

export function useBriefActions() {
  const {showToast} = useDevice();
  const {confirmAction} = useOverlays();
  const {sendRequest} = useEventActions();
  const membersById = useEventSelector(selectMembersById);

  function generateBriefs(vendorIds) {
    return sendRequest(briefService.generateBriefs, {vendorIds}, ['briefs']);
  }

  /** Resolves with the briefs to send, after asking about the incomplete ones. */
  async function confirmIncompleteBriefs(briefs) {
    const completeBriefs = briefs.filter(brief => !brief.isIncomplete);
    const names = briefs
      .filter(brief => brief.isIncomplete)
      .map(brief => membersById[brief.vendorId]?.displayName);
    if (names.length === 0) {
      return briefs;
    }
    const choice = await confirmAction({
      title: `Send ${formatCount(names.length, 'incomplete brief')}?`,
      text: `No moments and no answers yet for ${names.join(', ')}.`,
      confirmLabel: 'Send anyway',
      cancelLabel: completeBriefs.length > 0 ? 'Send only the others' : 'Cancel',
    });
    // The choice is undefined if the dialog was dismissed.
    if (choice === undefined) {
      return [];
    }
    return choice ? briefs : completeBriefs;
  }

  /** Regenerates those of `briefs` that are out of date, then sends them all. */
  async function sendBriefs(briefs) {
    const staleVendorIds = briefs.filter(brief => brief.isOutOfDate).map(brief => brief.vendorId);
    const regeneratedBriefs = staleVendorIds.length > 0 ? await generateBriefs(staleVendorIds) : [];
    const chosenBriefs = await confirmIncompleteBriefs([
      ...briefs.filter(brief => !brief.isOutOfDate),
      ...regeneratedBriefs,
    ]);
    if (chosenBriefs.length > 0) {
      await sendRequest(
        briefService.sendBriefs,
        {briefIds: chosenBriefs.map(brief => brief.id), confirmIncomplete: true},
        ['briefs'],
      );
      showToast({title: `${formatCount(chosenBriefs.length, 'brief')} sent`});
    }
  }

  return {generateBriefs, sendBriefs};
}
