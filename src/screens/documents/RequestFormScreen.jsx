import {useState} from 'react';
import {v7 as generateUuid} from 'uuid';
import {array} from 'yup';
import DateTimeField from '../../components/forms/DateTimeField';
import FormScreen from '../../components/forms/FormScreen';
import SwitchField from '../../components/forms/SwitchField';
import VendorsField from '../../components/forms/VendorsField';
import {useEvent} from '../../context/EventContext';
import {useOverlays} from '../../context/OverlayContext';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {selectRequests, selectSubmissions} from '../../store/documentsSlice';
import {pickChangedFields} from '../../utils/collections';
import {formatCount} from '../../utils/text';
import {DAY_MS, toDate, toEndOfDay} from '../../utils/time';
import RequestFields, {
  getNewFormFile,
  requestSchema,
  toRequestFields,
  toRequestValues,
} from './RequestFields';
import {useRequestActions} from './useRequestActions';

const schema = requestSchema.shape({
  vendorIds: array().when('appliesToAllVendors', {
    is: false,
    then: ids => ids.min(1, 'Choose at least one vendor.'),
  }),
});

/** Two weeks before the event, but not sooner than in three days or later than the event. */
function getDefaultDueAt(event) {
  const startMs = Date.parse(event.startsAt);
  return Math.min(startMs, Math.max(startMs - 14 * DAY_MS, Date.now() + 3 * DAY_MS));
}

function toFormValues(request, event) {
  const {
    dueAt = getDefaultDueAt(event),
    remindersOn = true,
    appliesToAllVendors = true,
    vendorIds = [],
  } = request ?? {};
  return {
    ...toRequestValues(request),
    dueOn: toDate(dueAt, event.timeZone),
    remindersOn,
    appliesToAllVendors,
    vendorIds,
  };
}

function toFields(values, event) {
  const {dueOn, remindersOn, appliesToAllVendors, vendorIds} = values;
  return {
    ...toRequestFields(values),
    dueAt: toEndOfDay(dueOn, event.timeZone),
    remindersOn,
    appliesToAllVendors,
    ...(appliesToAllVendors ? {} : {vendorIds}),
  };
}

export default function RequestFormScreen({route}) {
  const {requestId} = route.params;
  const {event} = useEvent();
  const {submitWrite, closeScreen} = useEventActions();
  const {confirmAction} = useOverlays();
  const {confirmDiscardingUploads} = useRequestActions();
  const request = useEventSelector(selectRequests).find(({id}) => id === requestId);
  const submissions = useEventSelector(selectSubmissions);
  const [initialValues] = useState(() => toFormValues(request, event));

  async function createRequest(values) {
    const fields = toFields(values, event);
    await submitWrite({
      type: 'createRequest',
      description: `New request “${fields.title}”`,
      requestId: generateUuid(),
      fields,
      file: getNewFormFile(values),
    });
    closeScreen();
  }

  async function offerNewReview() {
    const approvals = submissions.filter(
      submission => submission.requestId === requestId && submission.status === 'approved',
    );
    const text = `${formatCount(approvals.length, 'certificate was', 'certificates were')} approved under the old requirements.`;
    return (
      approvals.length > 0 &&
      Boolean(
        await confirmAction({
          title: 'Review them again?',
          text,
          confirmLabel: 'Return to review',
          cancelLabel: 'Keep approved',
        }),
      )
    );
  }

  async function updateRequest(values) {
    const patch = pickChangedFields(toFields(initialValues, event), toFields(values, event));
    if (patch.vendorIds && !(await confirmDiscardingUploads(requestId, patch.vendorIds))) {
      return;
    }
    if (patch.coiRequirements) {
      patch.returnApprovedToReview = await offerNewReview();
    }
    await submitWrite({
      type: 'updateRequest',
      description: `Changes to “${values.title}”`,
      requestId,
      patch,
      file: getNewFormFile(values),
    });
    closeScreen();
  }

  return (
    <FormScreen
      title={requestId ? 'Edit request' : 'New request'}
      submitLabel={requestId ? 'Save' : 'Send request'}
      initialValues={initialValues}
      schema={schema}
      fieldAliases={{dueAt: 'dueOn', file: 'form', formFileKey: 'form'}}
      onSubmit={requestId ? updateRequest : createRequest}>
      {({values}) => (
        <RequestFields isTypeEditable={!requestId}>
          <DateTimeField name="dueOn" mode="date" label="Due date" />
          <SwitchField
            name="appliesToAllVendors"
            label="All vendors"
            hint="Includes vendors you invite later."
          />
          {!values.appliesToAllVendors && <VendorsField name="vendorIds" label="Vendors" />}
          <SwitchField
            name="remindersOn"
            label="Automatic reminders"
            hint="7, 3 and 1 days before it’s due."
          />
        </RequestFields>
      )}
    </FormScreen>
  );
}
