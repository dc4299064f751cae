import {indexById, isDeepEqual} from '../../utils/collections';
import {hasSameTime, isTagged} from '../../utils/moments';

export function needsSending(brief) {
  return !brief?.sentAt || brief.isOutOfDate;
}

/** Returns the chips that describe a vendor's latest brief, which may not exist. */
export function listBriefStatuses(brief) {
  if (!brief) {
    return [{label: 'Not generated', icon: 'ellipse-outline', tone: 'neutral'}];
  }
  return [
    brief.sentAt
      ? {label: `Version ${brief.version} sent`, icon: 'checkmark-circle', tone: 'success'}
      : {label: `Version ${brief.version} not sent`, icon: 'create', tone: 'information'},
    brief.isOutOfDate && {label: 'Out of date', icon: 'refresh-circle', tone: 'warning'},
    brief.isIncomplete && {label: 'Incomplete', icon: 'alert-circle', tone: 'warning'},
  ].filter(Boolean);
}

/** Returns whether the vendor's moments in the live timeline differ from those in `brief`. */
export function hasStaleMoments(brief, moments) {
  const ownMoments = moments.filter(moment => isTagged(moment, brief.vendorId));
  const sentById = indexById(brief.body.moments);
  const isUnchanged = (moment, sent) =>
    sent &&
    hasSameTime(moment, sent) &&
    moment.title === sent.title &&
    (moment.note || null) === sent.note;
  return (
    ownMoments.length !== brief.body.moments.length ||
    !ownMoments.every(moment => isUnchanged(moment, sentById[moment.id]))
  );
}

/** Pairs each item with `New`, `Changed` or null, and appends the previous items that are `Removed`. */
export function markChanges(items, previousItems = items) {
  const previousById = indexById(previousItems);
  const itemsById = indexById(items);
  const getChange = item => {
    if (!previousById[item.id]) {
      return 'New';
    }
    return isDeepEqual(item, previousById[item.id]) ? null : 'Changed';
  };
  return [
    ...items.map(item => ({item, change: getChange(item)})),
    ...previousItems.filter(item => !itemsById[item.id]).map(item => ({item, change: 'Removed'})),
  ];
}
