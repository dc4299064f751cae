import {useDevice} from '../../context/DeviceContext';
import {useOverlays} from '../../context/OverlayContext';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {remindVendors} from '../../services/documentService';
import {selectSubmissions} from '../../store/documentsSlice';
import {formatCount} from '../../utils/text';

export function useRequestActions() {
  const {showToast} = useDevice();
  const {confirmAction, showMenu} = useOverlays();
  const {enqueueWrites, openScreen, sendRequest} = useEventActions();
  const submissions = useEventSelector(selectSubmissions);

  /** Resolves with false if the user keeps the uploads that the vendors outside `keptVendorIds` would lose. */
  async function confirmDiscardingUploads(requestId, keptVendorIds) {
    const uploads = submissions.filter(
      submission =>
        submission.requestId === requestId &&
        submission.fileKey &&
        !keptVendorIds.includes(submission.vendorId),
    );
    return (
      uploads.length === 0 ||
      confirmAction({
        title: `Discard ${formatCount(uploads.length, 'upload')}?`,
        text: 'Files that vendors already sent for this request will be lost.',
        confirmLabel: 'Discard',
        isDestructive: true,
      })
    );
  }

  async function remindEveryone(request) {
    const isConfirmed = await confirmAction({
      title: 'Remind everyone missing?',
      text: `Each vendor who still owes ${request?.title ?? 'a document'} gets an email, unless you reminded them in the last 12 hours.`,
      confirmLabel: 'Remind now',
    });
    if (isConfirmed) {
      const reminders = await sendRequest(remindVendors, {requestId: request?.id}, ['documents']);
      showToast({title: `${formatCount(reminders.length, 'reminder')} sent`});
    }
  }

  async function deleteRequest({id, title}) {
    if (await confirmDiscardingUploads(id, [])) {
      await enqueueWrites({
        type: 'deleteRequest',
        description: `Deletion of “${title}”`,
        requestId: id,
      });
    }
  }

  function toggleReminders({id, title, remindersOn}) {
    return enqueueWrites({
      type: 'updateRequest',
      description: `Reminders for “${title}”`,
      requestId: id,
      patch: {remindersOn: !remindersOn},
    });
  }

  function showRequestMenu(request) {
    return showMenu(request.title, [
      {
        label: 'Remind now',
        detail: 'Everyone who is missing it',
        icon: 'notifications-outline',
        run: () => remindEveryone(request),
      },
      {
        label: `Turn automatic reminders ${request.remindersOn ? 'off' : 'on'}`,
        icon: 'alarm-outline',
        run: () => toggleReminders(request),
      },
      {
        label: 'Edit request',
        icon: 'create-outline',
        run: () => openScreen('RequestForm', {requestId: request.id}),
      },
      {label: 'Delete request', icon: 'trash-outline', run: () => deleteRequest(request)},
    ]);
  }

  return {confirmDiscardingUploads, remindEveryone, showRequestMenu};
}
