import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {useEvent} from '../context/EventContext';
import {useTimeFormatter} from '../hooks/useTimeFormatter';
import {selectLastSyncedAt} from '../store/eventsSlice';
import {selectIsOffline} from '../store/runtimeSlice';
import {colors, radii, spacing, tones} from '../theme';
import Icon from './Icon';
import {Row} from './Layout';
import Text from './Text';

function Banner({tone, icon, text}) {
  return (
    <Row aria-live="polite" style={[styles.banner, {backgroundColor: tones[tone].tint}]}>
      <Icon name={icon} size={16} color={tones[tone].color} />
      <Text variant="captionBold" color={colors.text}>
        {text}
      </Text>
    </Row>
  );
}

function OfflineBanner() {
  const lastSyncedAt = useSelector(selectLastSyncedAt);
  const {formatRelativeTo} = useTimeFormatter();
  const text = lastSyncedAt
    ? `Offline – last synced ${formatRelativeTo(lastSyncedAt, Date.now())}`
    : 'Offline';
  return <Banner tone="warning" icon="cloud-offline" text={text} />;
}

/** The conditions that every screen reports: no connection, and a cancelled event. */
export default function StatusBanners() {
  const {event} = useEvent();
  const isOffline = useSelector(selectIsOffline);
  return (
    <>
      {isOffline && <OfflineBanner />}
      {event?.status === 'cancelled' && (
        <Banner tone="error" icon="close-circle" text="This event is cancelled" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    marginTop: spacing.sm,
    marginHorizontal: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.md,
  },
});
