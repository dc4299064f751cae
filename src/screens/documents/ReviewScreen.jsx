import {useNavigation} from '@react-navigation/native';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import FilePreview from '../../components/FilePreview';
import Footer from '../../components/Footer';
import Header from '../../components/Header';
import {Row} from '../../components/Layout';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollViews';
import {useDevice} from '../../context/DeviceContext';
import {useEvent} from '../../context/EventContext';
import {useOverlays} from '../../context/OverlayContext';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {selectSubmissions} from '../../store/documentsSlice';
import {selectMembersById} from '../../store/membersSlice';
import {SUBMISSION_STATUSES, needsReview, needsUpload} from '../../utils/documents';
import {formatCalendarDate} from '../../utils/timeFormat';
import ExpiryWarning from './ExpiryWarning';
import RejectionSheet from './RejectionSheet';
import ReminderCard from './ReminderCard';
import RequestDetails from './RequestDetails';
import SubmissionScope from './SubmissionScope';
import SubmissionStatus from './SubmissionStatus';

function SubmissionReview({submission, request}) {
  const navigation = useNavigation();
  const {showToast} = useDevice();
  const {formatter} = useEvent();
  const {enqueueWrites, closeScreen} = useEventActions();
  const {openOverlay} = useOverlays();
  const vendorName = useEventSelector(selectMembersById)[submission.vendorId]?.displayName;
  const nextSubmission = useEventSelector(selectSubmissions).find(
    other => other.id !== submission.id && needsReview(other),
  );
  const {fileKey, expiresOn, status} = submission;

  async function saveReview(review) {
    const subject = `${request.title} from ${vendorName}`;
    await enqueueWrites({
      type: 'reviewSubmission',
      description: `Review of ${subject}`,
      submissionId: submission.id,
      review: {fileKey, ...review},
    });
    showToast({title: SUBMISSION_STATUSES[review.status].label, text: subject});
    if (nextSubmission) {
      navigation.setParams({submissionId: nextSubmission.id});
    } else {
      closeScreen();
    }
  }

  async function rejectSubmission() {
    const rejectReason = await openOverlay(RejectionSheet, {isCoi: request.type === 'coi'});
    return rejectReason && saveReview({status: 'rejected', rejectReason});
  }

  return (
    <Screen>
      <Header title={vendorName} subtitle={request.title} />
      <ScrollBody>
        <Row wrap gap="xs">
          <SubmissionStatus submission={submission} request={request} />
          <Chip
            icon="calendar-outline"
            label={
              expiresOn
                ? `Expires ${formatCalendarDate(expiresOn)}`
                : `Due ${formatter.formatDate(request.dueAt)}`
            }
          />
        </Row>
        {status === 'rejected' && <Notice tone="error" text={submission.rejectReason} />}
        <ExpiryWarning expiresOn={expiresOn} />
        {fileKey && <FilePreview {...submission} />}
        {needsUpload(submission) && <ReminderCard submission={submission} request={request} />}
        <RequestDetails request={request} />
      </ScrollBody>
      {fileKey && (
        <Footer>
          <Row gap="ms">
            {status !== 'rejected' && (
              <Button fill variant="secondary" label="Reject" onPress={rejectSubmission} />
            )}
            {(status === 'submitted' || status === 'rejected') && (
              <Button fill label="Approve" onPress={() => saveReview({status: 'approved'})} />
            )}
          </Row>
        </Footer>
      )}
    </Screen>
  );
}

export default function ReviewScreen({route}) {
  return <SubmissionScope submissionId={route.params.submissionId} component={SubmissionReview} />;
}
