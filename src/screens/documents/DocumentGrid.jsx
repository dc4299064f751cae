import {useState} from 'react';
import {Animated, StyleSheet, View, useWindowDimensions} from 'react-native';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import {Row} from '../../components/Layout';
import {List} from '../../components/ScrollViews';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {useEvent} from '../../context/EventContext';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {selectVendors} from '../../store/membersSlice';
import {colors, spacing} from '../../theme';
import {groupBy, sortBy} from '../../utils/collections';
import {getSubmissionStatus, isOverdue} from '../../utils/documents';
import {getMemberCategory} from '../../utils/members';
import {joinDetails} from '../../utils/text';
import SubmissionStatus from './SubmissionStatus';
import {useRequestActions} from './useRequestActions';

const VENDOR_COLUMN_WIDTH = 116;
const MIN_REQUEST_COLUMN_WIDTH = 124;

function RequestHeading({request, width}) {
  const {formatter} = useEvent();
  const {showRequestMenu} = useRequestActions();
  const details = joinDetails(
    `Due ${formatter.formatShortDate(request.dueAt)}`,
    !request.required && 'Optional',
    !request.remindersOn && 'No reminders',
    request.isPending && 'Pending',
  );
  return (
    <Touchable
      label={`${request.title} actions`}
      style={[styles.cell, {width}]}
      onPress={() => showRequestMenu(request)}>
      <Row gap="xxs" style={styles.headingTitle}>
        <Text variant="captionBold" numberOfLines={2}>
          {request.title}
        </Text>
        <Icon name="chevron-down" size={14} />
      </Row>
      <Text variant="caption" secondary>
        {details}
      </Text>
    </Touchable>
  );
}

function SubmissionCell({vendor, request, submission, width}) {
  const {event} = useEvent();
  const {openScreen} = useEventActions();
  if (!submission) {
    return (
      <View style={[styles.cell, {width}]}>
        <Text variant="caption" secondary>
          {request.isPending ? 'Pending' : 'Not requested'}
        </Text>
      </View>
    );
  }
  const status = joinDetails(
    getSubmissionStatus(submission, event, Date.now()).label,
    isOverdue(submission, request, Date.now()) && 'Overdue',
  );
  return (
    <Touchable
      label={`${vendor.displayName}, ${request.title}: ${status}`}
      style={[styles.cell, {width}]}
      onPress={() => openScreen('Review', {submissionId: submission.id})}>
      <SubmissionStatus submission={submission} request={request} />
    </Touchable>
  );
}

/** With `isIncluded` set, shows only the rows and columns that have a matching submission. */
export default function DocumentGrid({requests: allRequests, submissions, isIncluded}) {
  const window = useWindowDimensions();
  const allVendors = useEventSelector(selectVendors);
  const [scrollX] = useState(() => new Animated.Value(0));

  const matchingIds =
    isIncluded &&
    new Set(
      submissions.filter(isIncluded).flatMap(({vendorId, requestId}) => [vendorId, requestId]),
    );
  const isVisible = ({id}) => !matchingIds || matchingIds.has(id);
  const requests = sortBy(allRequests.filter(isVisible), request => !request.appliesToAllVendors);
  if (requests.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title="All clear"
        hint="No document matches this filter."
      />
    );
  }

  const submissionsByVendorId = groupBy(submissions, submission => submission.vendorId);
  const columnWidth = Math.max(
    MIN_REQUEST_COLUMN_WIDTH * window.fontScale,
    (window.width - VENDOR_COLUMN_WIDTH) / requests.length,
  );
  // The first column moves with the scroll offset, which keeps it at the left edge.
  const fixedCellStyle = [styles.cell, styles.fixedCell, {transform: [{translateX: scrollX}]}];

  function renderVendorRow({item: vendor}) {
    const findSubmission = request =>
      submissionsByVendorId.get(vendor.id)?.find(submission => submission.requestId === request.id);
    return (
      <View style={[styles.row, styles.bodyBackground]}>
        <Animated.View style={[fixedCellStyle, styles.bodyBackground]}>
          <Text variant="chip" numberOfLines={2} style={styles.headingTitle}>
            {vendor.displayName}
          </Text>
          <Text variant="caption" secondary>
            {getMemberCategory(vendor).label}
          </Text>
        </Animated.View>
        {requests.map(request => (
          <SubmissionCell
            key={request.id}
            vendor={vendor}
            request={request}
            submission={findSubmission(request)}
            width={columnWidth}
          />
        ))}
      </View>
    );
  }

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      scrollEventThrottle={16}
      style={styles.grid}
      onScroll={Animated.event([{nativeEvent: {contentOffset: {x: scrollX}}}], {
        useNativeDriver: true,
      })}>
      <View style={{width: VENDOR_COLUMN_WIDTH + columnWidth * requests.length}}>
        <View style={styles.row}>
          <Animated.View style={fixedCellStyle}>
            <Text variant="captionBold">Vendor</Text>
          </Animated.View>
          {requests.map(request => (
            <RequestHeading key={request.id} request={request} width={columnWidth} />
          ))}
        </View>
        <List
          edgeToEdge
          data={allVendors.filter(isVisible)}
          renderItem={renderVendorRow}
          ItemSeparatorComponent={null}
          ListEmptyComponent={
            <View style={{width: window.width}}>
              <EmptyState
                icon="people-outline"
                title="No vendors yet"
                hint="Invite them from People. They’ll be asked for these documents."
              />
            </View>
          }
        />
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: {flex: 1},
  row: {flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.divider},
  cell: {
    minHeight: 60,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
  },
  fixedCell: {
    zIndex: 1,
    width: VENDOR_COLUMN_WIDTH,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.page,
  },
  bodyBackground: {backgroundColor: colors.white},
  headingTitle: {maxWidth: '100%'},
});
