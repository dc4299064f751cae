import {useDispatch} from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import EmptyState from '../../components/EmptyState';
import {Row} from '../../components/Layout';
import LoadingState from '../../components/LoadingState';
import Notice from '../../components/Notice';
import {List} from '../../components/ScrollViews';
import Text from '../../components/Text';
import UploadStatus from '../../components/UploadStatus';
import {useEvent} from '../../context/EventContext';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {selectRequests, selectSubmissions} from '../../store/documentsSlice';
import {openFile} from '../../store/fileActions';
import {indexById, sortBy} from '../../utils/collections';
import {needsUpload} from '../../utils/documents';
import ExpiryWarning from './ExpiryWarning';
import SubmissionStatus from './SubmissionStatus';

const UPLOAD_LABELS = {
  missing: 'Upload',
  rejected: 'Resubmit',
  expired: 'Resubmit',
  submitted: 'Replace',
  approved: 'Replace',
};

function SubmissionCard({submission, request}) {
  const dispatch = useDispatch();
  const {formatter} = useEvent();
  const {openScreen} = useEventActions();
  const {queuedUpload, status} = submission;

  return (
    <Card title={request.title}>
      <Row wrap gap="xs">
        <SubmissionStatus submission={submission} request={request} />
        <Chip icon="calendar-outline" label={`Due ${formatter.formatShortDate(request.dueAt)}`} />
        {!request.required && <Chip label="Optional" />}
      </Row>
      {status === 'rejected' && <Notice tone="error" text={submission.rejectReason} />}
      <ExpiryWarning expiresOn={submission.expiresOn} />
      {queuedUpload?.file && <UploadStatus write={queuedUpload} />}
      {!queuedUpload && (
        <Row>
          {submission.fileKey && (
            <Button
              compact
              fill
              variant="secondary"
              label="View file"
              onPress={() => dispatch(openFile(submission))}
            />
          )}
          <Button
            compact
            fill
            variant={needsUpload(submission) ? 'primary' : 'secondary'}
            icon="cloud-upload-outline"
            label={UPLOAD_LABELS[status]}
            accessibilityLabel={`${UPLOAD_LABELS[status]} ${request.title}`}
            onPress={() => openScreen('Upload', {submissionId: submission.id})}
          />
        </Row>
      )}
    </Card>
  );
}

export default function MyDocumentsScreen() {
  const requests = useEventSelector(selectRequests);
  const submissions = useEventSelector(selectSubmissions);
  if (!requests) {
    return <LoadingState />;
  }

  const requestsById = indexById(requests);
  const getRequest = submission => requestsById[submission.requestId];
  return (
    <List
      data={sortBy(
        submissions.filter(getRequest),
        submission => !needsUpload(submission),
        submission => Date.parse(getRequest(submission).dueAt),
      )}
      header={
        <Text role="heading" variant="heading">
          My documents
        </Text>
      }
      renderItem={({item}) => <SubmissionCard submission={item} request={getRequest(item)} />}
      ListEmptyComponent={
        <EmptyState
          icon="shield-checkmark-outline"
          title="Nothing to send"
          hint="You’ll get an email if the organizers need a document."
        />
      }
    />
  );
}
