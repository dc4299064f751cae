import {removeById} from '../utils/collections';
import {
  addPendingItems,
  createEventCacheSlice,
  createOverlaySelector,
  patchPendingItems,
} from './eventCache';

export const documentsSlice = createEventCacheSlice('documents');

export const {setData: setDocuments} = documentsSlice.actions;

export const selectRequests = createOverlaySelector(
  (state, eventId) => state.documents[eventId]?.requests,
  {
    createRequest: (requests, {requestId, fields}) =>
      addPendingItems(requests, [{...fields, id: requestId}]),
    updateRequest: (requests, {requestId, patch}) =>
      patchPendingItems(requests, [{...patch, id: requestId}]),
    deleteRequest: (requests, {requestId}) => removeById(requests, requestId),
  },
);

export const selectSubmissions = createOverlaySelector(
  (state, eventId) => state.documents[eventId]?.submissions,
  {
    // The status stays unchanged: a queued upload never counts as submitted.
    submitDocument: (submissions, write) =>
      patchPendingItems(submissions, [{id: write.submissionId, queuedUpload: write}]),
    reviewSubmission: (submissions, {submissionId, review: {status, rejectReason}}) =>
      patchPendingItems(submissions, [{id: submissionId, status, rejectReason}]),
    deleteRequest: (submissions, {requestId}) =>
      submissions.filter(submission => submission.requestId !== requestId),
  },
);
