import {PHASES, hasSameTime} from '../../utils/moments';

/** Returns one line of text for each difference between the two versions of a history entry. */
export function describeChange({before, after}, formatter, membersById) {
  const formatSlot = moment =>
    `${formatter.formatShortDate(moment.startsAt)}, ${formatter.formatPeriod(moment)}`;
  if (!before) {
    return [`Added for ${formatSlot(after)}`];
  }
  if (!after) {
    return [`Deleted from ${formatSlot(before)}`];
  }

  const listNamesOnlyIn = (moment, other) =>
    moment.taggedVendorIds
      .filter(id => !other.taggedVendorIds.includes(id))
      .map(id => membersById[id]?.displayName)
      .join(', ');
  const taggedNames = listNamesOnlyIn(after, before);
  const untaggedNames = listNamesOnlyIn(before, after);

  const lines = [
    !hasSameTime(before, after) && `Now ${formatSlot(after)}\nWas ${formatSlot(before)}`,
    before.title !== after.title && `Renamed from “${before.title}”`,
    before.phase !== after.phase &&
      `Moved from ${PHASES[before.phase].label} to ${PHASES[after.phase].label}`,
    before.note !== after.note && `Note: ${after.note ?? 'none'} (was: ${before.note ?? 'none'})`,
    before.isFixed !== after.isFixed && (after.isFixed ? 'Marked as fixed' : 'No longer fixed'),
    taggedNames && `Tagged ${taggedNames}`,
    untaggedNames && `Untagged ${untaggedNames}`,
  ].filter(Boolean);
  return lines.length > 0 ? lines : ['Reordered'];
}
