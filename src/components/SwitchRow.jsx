import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing, tones} from '../theme';
import Icon from './Icon';
import ListRow from './ListRow';

/** The whole row is the switch, which makes a larger target than the platform's control. */
export default function SwitchRow({value, onChange, ...props}) {
  const track = (
    <View style={[styles.track, value && styles.enabledTrack]}>
      <View style={styles.thumb}>
        {value && <Icon name="checkmark" size={16} color={tones.success.color} />}
      </View>
    </View>
  );
  return (
    <ListRow
      role="switch"
      label={props.title}
      aria-checked={value}
      trailing={track}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.primary,
  },
  enabledTrack: {alignItems: 'flex-end', backgroundColor: tones.success.color},
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});
