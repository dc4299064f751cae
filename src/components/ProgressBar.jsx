import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing, tones} from '../theme';

export default function ProgressBar({label, fraction, tone = 'information'}) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.bar, {width: `${percent}%`, backgroundColor: tones[tone].color}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {borderRadius: radii.pill, backgroundColor: colors.divider},
  bar: {height: spacing.sm, borderRadius: radii.pill},
});
