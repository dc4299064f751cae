import {memo} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip, {PENDING_STATUS} from '../../components/Chip';
import {Column, Row} from '../../components/Layout';
import Text from '../../components/Text';
import {useEvent} from '../../context/EventContext';
import {useTimeFormatter} from '../../hooks/useTimeFormatter';
import {selectMembersById} from '../../store/membersSlice';
import {selectIsHighlighted} from '../../store/runtimeSlice';
import {colors, radii, spacing, tones} from '../../theme';
import {getMemberCategory} from '../../utils/members';
import {isTagged, needsConfirmation} from '../../utils/moments';
import {formatDuration} from '../../utils/timeFormat';

const TIME_COLUMN_WIDTH = 72;
const MAX_TIME_FONT_SCALE = 1.5;
const MAX_VENDOR_CHIP_COUNT = 6;

function useMember(memberId) {
  const {eventId} = useEvent();
  return useSelector(state => selectMembersById(state, eventId)[memberId]);
}

function VendorChip({vendorId, isConfirmed}) {
  const vendor = useMember(vendorId);
  if (!vendor) {
    return null;
  }
  const label = vendor.displayName;
  return isConfirmed ? (
    <Chip
      label={label}
      icon="checkmark-circle"
      tone="success"
      accessibilityLabel={`${label}, confirmed`}
    />
  ) : (
    <Chip label={label} icon={getMemberCategory(vendor).icon} />
  );
}

function TimeColumn({moment, showsPreviousStart}) {
  const {formatter} = useEvent();
  const {fontScale} = useWindowDimensions();
  const time = formatter.formatTime(moment.startsAt);
  const deviceTime = useTimeFormatter().formatTime(moment.startsAt);
  const previousTime =
    showsPreviousStart &&
    moment.previousStartsAt &&
    formatter.formatRelativeTo(moment.previousStartsAt, moment.startsAt);
  const captionProps = {
    variant: 'caption',
    secondary: true,
    tabular: true,
    maxFontSizeMultiplier: MAX_TIME_FONT_SCALE,
  };

  return (
    <Column
      gap="xxs"
      style={[
        styles.timeColumn,
        {width: TIME_COLUMN_WIDTH * Math.min(fontScale, MAX_TIME_FONT_SCALE)},
      ]}>
      <Text variant="chip" tabular maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
        {time}
      </Text>
      {previousTime && (
        <Text
          {...captionProps}
          struckThrough
          color={tones.error.color}
          accessibilityHint="Previous time">
          {previousTime}
        </Text>
      )}
      {moment.durationMin > 0 && (
        <Text {...captionProps}>{formatDuration(moment.durationMin)}</Text>
      )}
      {deviceTime !== time && <Text {...captionProps}>{deviceTime} your time</Text>}
    </Column>
  );
}

function MomentRow({moment, isReadOnly, actions, overlapVendorId, overlapTitle}) {
  const {event, isOrganizer} = useEvent();
  const isHighlighted = useSelector(state => selectIsHighlighted(state, moment.id));
  const overlapVendor = useMember(overlapVendorId);

  const isUnconfirmed = needsConfirmation(moment, event.memberId);
  const hiddenVendorCount = moment.taggedVendorIds.length - MAX_VENDOR_CHIP_COUNT;
  const chips = [
    isHighlighted && <Chip key="changed" label="Just changed" icon="flash" tone="warning" />,
    moment.isPending && <Chip key="pending" {...PENDING_STATUS} />,
    moment.isFixed && <Chip key="fixed" label="Fixed" icon="lock-closed" />,
    ...moment.taggedVendorIds
      .slice(0, MAX_VENDOR_CHIP_COUNT)
      .map(id => (
        <VendorChip key={id} vendorId={id} isConfirmed={moment.confirmedVendorIds.includes(id)} />
      )),
    hiddenVendorCount > 0 && <Chip key="more" label={`+${hiddenVendorCount} more`} />,
  ].filter(Boolean);

  return (
    <View style={styles.row}>
      <TimeColumn moment={moment} showsPreviousStart={isUnconfirmed} />
      <View style={styles.rail}>
        <View style={[styles.dot, isTagged(moment, event.memberId) && styles.ownDot]} />
      </View>
      <Card
        style={[styles.card, isHighlighted && styles.highlightedCard]}
        onPress={isOrganizer && !isReadOnly ? () => actions.showMomentMenu(moment) : undefined}>
        <Column gap="xxs">
          <Text variant="rowTitle">{moment.title}</Text>
          {Boolean(moment.note) && (
            <Text variant="detail" secondary>
              {moment.note}
            </Text>
          )}
        </Column>
        {chips.length > 0 && (
          <Row wrap gap="xs">
            {chips}
          </Row>
        )}
        {overlapVendor && (
          <Text variant="detail" color={tones.warning.color}>
            Overlap: {overlapVendor.displayName} is also in {overlapTitle}
          </Text>
        )}
        {isUnconfirmed && !isReadOnly && (
          <Button
            compact
            variant="secondary"
            label="Confirm"
            accessibilityLabel={`Confirm ${moment.title}`}
            onPress={() => actions.confirmMoments([moment])}
          />
        )}
      </Card>
    </View>
  );
}

export default memo(MomentRow);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingHorizontal: spacing.md},
  timeColumn: {paddingTop: 18},
  rail: {
    width: 2,
    alignItems: 'center',
    marginLeft: 6,
    marginRight: spacing.ms,
    backgroundColor: colors.divider,
  },
  dot: {
    width: 10,
    height: 10,
    marginTop: 22,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.white,
  },
  ownDot: {backgroundColor: colors.primary},
  card: {
    flex: 1,
    gap: spacing.sm,
    justifyContent: 'flex-start',
    marginVertical: spacing.xs,
    padding: spacing.ms,
    borderRadius: radii.lg,
  },
  highlightedCard: {backgroundColor: colors.highlight},
});
