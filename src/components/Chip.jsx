import {StyleSheet} from 'react-native';
import {colors, radii, spacing, tones} from '../theme';
import Icon from './Icon';
import {Row} from './Layout';
import Text from './Text';

export const PENDING_STATUS = {label: 'Pending', icon: 'time-outline', tone: 'neutral'};

/** Shows metadata or, with `tone` set, a status. */
export default function Chip({label, icon, tone, accessibilityLabel}) {
  const {color, tint} = tones[tone] ?? {color: colors.primary, tint: colors.chip};
  return (
    <Row
      gap="xs"
      style={[styles.chip, {backgroundColor: tint}]}
      accessible={Boolean(accessibilityLabel)}
      role={accessibilityLabel && 'img'}
      aria-label={accessibilityLabel}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="captionBold" color={colors.primary} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {maxWidth: '100%', minHeight: 28, paddingHorizontal: spacing.sm, borderRadius: radii.row},
});
