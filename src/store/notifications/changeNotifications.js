/**
 * Derives notifications from the difference between two versions of a resource, so that live
 * changes and those found by a synchronization are treated alike.
 *
 * Each function takes `(previous, current, {event, membersById, formatter})` and returns a list
 * of `{category, title, body, route}`.
 */
import {indexById} from '../../utils/collections';
import {needsReview} from '../../utils/documents';
import {hasSameTime, isTagged} from '../../utils/moments';
import {BROADCAST_THREAD_KEY, getMessagePreview, getThreadKey} from '../../utils/threads';

/** Combines `lines` into at most one notification that opens the tab `tabName`. */
function summarizeLines(lines, event, category, tabName) {
  if (lines.length === 0) {
    return [];
  }
  const body = lines.length === 1 ? lines[0] : `${lines[0]} (+${lines.length - 1} more)`;
  return [{category, title: event.name, body, route: {name: tabName, params: {eventId: event.id}}}];
}

export function detectTimelineNotifications(previous, current, {event, formatter}) {
  const listOwnMoments = timeline =>
    timeline.moments.filter(moment => isTagged(moment, event.memberId));
  const previousById = indexById(listOwnMoments(previous));
  const currentById = indexById(listOwnMoments(current));

  const describeChange = moment => {
    const before = previousById[moment.id];
    if (!before) {
      return `You’re needed for ${moment.title}, ${formatter.formatDateTime(moment.startsAt)}`;
    }
    if (before.startsAt !== moment.startsAt) {
      return `${moment.title} moved to ${formatter.formatRelativeTo(moment.startsAt, before.startsAt)}`;
    }
    if (!hasSameTime(before, moment)) {
      return `${moment.title} is now ${formatter.formatPeriod(moment)}`;
    }
    return before.title === moment.title && before.note === moment.note
      ? null
      : `${moment.title} was updated`;
  };

  const changes = Object.values(currentById).map(describeChange).filter(Boolean);
  const removals = Object.values(previousById)
    .filter(moment => !currentById[moment.id])
    .map(moment => `${moment.title} was removed from your moments`);
  return summarizeLines([...changes, ...removals], event, 'timeline', 'Timeline');
}

function describeOwnSubmission(before, submission, title) {
  if (!before) {
    return `New request: ${title}`;
  }
  if (before.status !== submission.status && submission.status === 'rejected') {
    return `${title} was rejected: ${submission.rejectReason}`;
  }
  if (before.status !== submission.status && submission.status === 'approved') {
    return `${title} was approved`;
  }
  if (before.status !== submission.status && submission.status === 'expired') {
    return `${title} needs a renewal to cover the event`;
  }
  return before.lastRemindedAt === submission.lastRemindedAt
    ? null
    : `Reminder: ${title} is still needed`;
}

export function detectDocumentNotifications(previous, current, {event, membersById}) {
  const previousById = indexById(previous.submissions);
  const requestsById = indexById(current.requests);

  const describeChange = submission => {
    const before = previousById[submission.id];
    const title = requestsById[submission.requestId]?.title ?? 'a document';
    if (submission.vendorId === event.memberId) {
      return describeOwnSubmission(before, submission, title);
    }
    const isNewUpload = needsReview(submission) && before?.fileKey !== submission.fileKey;
    return isNewUpload
      ? `${membersById[submission.vendorId]?.displayName ?? 'A vendor'} submitted ${title}`
      : null;
  };
  return summarizeLines(
    current.submissions.map(describeChange).filter(Boolean),
    event,
    'documents',
    'Documents',
  );
}

export function detectBriefNotifications([previousBrief], [brief], {event}) {
  const isNew = brief?.vendorId === event.memberId && brief.id !== previousBrief?.id;
  return summarizeLines(
    isNew ? [`Your brief is ready (version ${brief.version})`] : [],
    event,
    'briefs',
    'Briefs',
  );
}

export function detectMessageNotifications(previous, current, {event, membersById}) {
  const previousById = indexById(previous.conversations);
  return current.conversations
    .filter(
      ({id, lastMessage, unreadCount}) =>
        unreadCount > 0 &&
        lastMessage.senderId !== event.memberId &&
        lastMessage.sequence > (previousById[id]?.lastMessage?.sequence ?? 0),
    )
    .map(conversation => {
      const threadKey = getThreadKey(conversation, event.memberId);
      const senderName =
        membersById[conversation.lastMessage.senderId]?.displayName ?? 'New message';
      return {
        category: 'messages',
        title: `${senderName}${threadKey === BROADCAST_THREAD_KEY ? ' to everyone' : ''} · ${event.name}`,
        body: getMessagePreview(conversation.lastMessage),
        route: {name: 'Thread', params: {eventId: event.id, threadKey}},
      };
    });
}
