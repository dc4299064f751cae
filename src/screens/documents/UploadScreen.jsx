import {useEffect, useState} from 'react';
import {object, string} from 'yup';
import DateTimeField from '../../components/forms/DateTimeField';
import FormScreen from '../../components/forms/FormScreen';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import {useEvent} from '../../context/EventContext';
import {useEventActions} from '../../hooks/useEventActions';
import {fetchReusableFiles} from '../../services/documentService';
import {isCoiExpired} from '../../utils/documents';
import {joinDetails} from '../../utils/text';
import {addDays, toDate} from '../../utils/time';
import {formatCalendarDate} from '../../utils/timeFormat';
import ExpiryWarning from './ExpiryWarning';
import FileField from './FileField';
import RequestDetails from './RequestDetails';
import SubmissionScope from './SubmissionScope';

const MAX_REUSABLE_FILE_COUNT = 3;
const documentSchema = object({file: object().required('Choose a file.')});
const coiSchema = documentSchema.shape({
  expiresOn: string().required('Enter the date the policy expires.'),
});

/** Offers the vendor's files from other events. */
function ReusableFiles({submission, request, onChoose}) {
  const {event} = useEvent();
  const {sendRequest} = useEventActions();
  const [files, setFiles] = useState([]);

  useEffect(() => {
    // Without a connection, the form works without suggestions.
    sendRequest(fetchReusableFiles).then(setFiles, () => setFiles([]));
  }, [sendRequest]);

  const describeFile = ({eventName, expiresOn}) =>
    joinDetails(
      `Sent for ${eventName}`,
      expiresOn && `Expires ${formatCalendarDate(expiresOn)}`,
      expiresOn && isCoiExpired(expiresOn, event, Date.now()) && 'Needs renewal before this event',
    );

  const matchingFiles = files.filter(
    file => file.type === request.type && file.fileKey !== submission.fileKey,
  );
  if (matchingFiles.length === 0) {
    return null;
  }
  return (
    <Section title="Or send one you already have">
      {matchingFiles.slice(0, MAX_REUSABLE_FILE_COUNT).map(file => (
        <ListRow
          key={file.fileKey}
          icon="copy-outline"
          title={file.fileName}
          detail={describeFile(file)}
          onPress={() => onChoose({fileKey: file.fileKey, expiresOn: file.expiresOn})}
        />
      ))}
    </Section>
  );
}

function UploadForm({submission, request}) {
  const {event, formatter} = useEvent();
  const {enqueueWrites, closeScreen} = useEventActions();
  const isCoi = request.type === 'coi';

  async function submitDocument({file, fileKey, expiresOn}) {
    await enqueueWrites({
      type: 'submitDocument',
      description: `Upload of ${request.title}`,
      submissionId: submission.id,
      expiresOn: expiresOn || null,
      file,
      fileKey,
    });
    closeScreen();
  }

  return (
    <FormScreen
      title={request.title}
      subtitle={`Due ${formatter.formatDate(request.dueAt)}`}
      submitLabel="Submit"
      initialValues={{file: null, expiresOn: ''}}
      schema={isCoi ? coiSchema : documentSchema}
      onSubmit={submitDocument}>
      {({values, dirty}) => (
        <>
          {submission.status === 'rejected' && (
            <Notice tone="error" text={submission.rejectReason} />
          )}
          <RequestDetails request={request} />
          <FileField name="file" label="Your file" />
          {isCoi && (
            <DateTimeField
              name="expiresOn"
              mode="date"
              label="Policy expiry date"
              defaultValue={addDays(toDate(event.endsAt, event.timeZone), 1)}
            />
          )}
          <ExpiryWarning expiresOn={values.expiresOn} />
          {!dirty && (
            <ReusableFiles submission={submission} request={request} onChoose={submitDocument} />
          )}
        </>
      )}
    </FormScreen>
  );
}

export default function UploadScreen({route}) {
  return <SubmissionScope submissionId={route.params.submissionId} component={UploadForm} />;
}
