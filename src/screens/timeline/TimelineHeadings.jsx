import {StyleSheet, View} from 'react-native';
import {Row} from '../../components/Layout';
import Text from '../../components/Text';
import {useEvent} from '../../context/EventContext';
import {colors, radii, spacing} from '../../theme';
import {PHASES} from '../../utils/moments';
import {formatCalendarDate} from '../../utils/timeFormat';

export function PhaseHeading({phase}) {
  return (
    <Text role="heading" variant="heading" style={styles.phase}>
      {PHASES[phase].label}
    </Text>
  );
}

export function DayHeading({date}) {
  return (
    <Text variant="captionBold" secondary style={styles.day}>
      {formatCalendarDate(date)}
    </Text>
  );
}

export function NowMarker({now}) {
  const {formatter} = useEvent();
  return (
    <Row style={styles.marker}>
      <View style={styles.markerLabel}>
        <Text variant="captionBold" tabular>
          Now · {formatter.formatTime(now)}
        </Text>
      </View>
      <View style={styles.markerLine} />
    </Row>
  );
}

const styles = StyleSheet.create({
  phase: {paddingVertical: spacing.sm, paddingHorizontal: spacing.md, backgroundColor: colors.page},
  day: {paddingVertical: spacing.xs, paddingHorizontal: spacing.md},
  marker: {gap: 0, paddingVertical: spacing.xs, paddingHorizontal: spacing.md},
  markerLabel: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.ms,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  markerLine: {flex: 1, height: 2, backgroundColor: colors.accent},
});
