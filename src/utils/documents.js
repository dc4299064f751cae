import {toDate, toInstant} from './time';

export const DOCUMENT_TYPES = {
  coi: {label: 'COI', icon: 'shield-checkmark-outline'},
  venue_doc: {label: 'Venue document', icon: 'business-outline'},
  other: {label: 'Other', icon: 'document-text-outline'},
};

export const SUBMISSION_STATUSES = {
  missing: {label: 'Missing', icon: 'ellipse-outline', tone: 'warning'},
  submitted: {label: 'Submitted', icon: 'hourglass', tone: 'information'},
  approved: {label: 'Approved', icon: 'checkmark-circle', tone: 'success'},
  rejected: {label: 'Rejected', icon: 'close-circle', tone: 'error'},
  expired: {label: 'Expired', icon: 'alert-circle', tone: 'error'},
};

const RENEWAL_DUE_STATUS = {label: 'Renewal due', icon: 'refresh-circle', tone: 'warning'};

export function needsUpload({status}) {
  return status === 'missing' || status === 'rejected' || status === 'expired';
}

export function needsReview({status}) {
  return status === 'submitted';
}

/** Returns whether a COI lapses before the event ends or has lapsed at `now`. */
export function isCoiExpired(expiresOn, event, now) {
  const lapsesAt = Date.parse(toInstant(expiresOn, '00:00', event.timeZone));
  return lapsesAt < Date.parse(event.endsAt) || lapsesAt <= now;
}

/** Returns whether a COI lapses before the event but is still valid at `now`. */
function isRenewalDue(submission, event, now) {
  return submission.status === 'expired' && submission.expiresOn > toDate(now, event.timeZone);
}

export function getSubmissionStatus(submission, event, now) {
  return isRenewalDue(submission, event, now)
    ? RENEWAL_DUE_STATUS
    : SUBMISSION_STATUSES[submission.status];
}

export function isOverdue(submission, request, now) {
  return (
    (submission.status === 'missing' || submission.status === 'rejected') &&
    now > Date.parse(request.dueAt)
  );
}
