import Chip, {PENDING_STATUS} from '../../components/Chip';
import {useEvent} from '../../context/EventContext';
import {getSubmissionStatus, isOverdue} from '../../utils/documents';

export default function SubmissionStatus({submission, request}) {
  const {event} = useEvent();
  const now = Date.now();
  return (
    <>
      <Chip {...getSubmissionStatus(submission, event, now)} />
      {isOverdue(submission, request, now) && <Chip label="Overdue" icon="alarm" tone="error" />}
      {submission.isPending && <Chip {...PENDING_STATUS} />}
    </>
  );
}
