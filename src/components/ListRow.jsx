import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {usePalette} from '../context/PaletteContext';
import {radii, spacing} from '../theme';
import Icon from './Icon';
import {Column, Row} from './Layout';
import Text from './Text';
import Touchable from './Touchable';

/** `trailing` replaces the chevron. `accessory` is a separate control beside the pressable area. */
export default function ListRow({
  icon,
  leading,
  title,
  detail,
  detailLineCount,
  trailing,
  accessory,
  onPress,
  children,
  ...props
}) {
  const palette = usePalette();
  const chevron = onPress && !accessory && (
    <Icon name="chevron-forward" size={18} color={palette.secondaryText} />
  );
  const renderContent = isRunning => (
    <>
      {leading ?? (icon && <Icon name={icon} />)}
      <Column fill gap="xs">
        <Text variant="rowTitle" numberOfLines={3}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="detail" secondary numberOfLines={detailLineCount}>
            {detail}
          </Text>
        )}
        {children}
      </Column>
      {isRunning ? (
        <ActivityIndicator aria-hidden color={palette.control} />
      ) : (
        (trailing ?? chevron)
      )}
    </>
  );

  return (
    <Row gap="xxs" style={[styles.row, {backgroundColor: palette.row}]}>
      {onPress ? (
        <Touchable style={styles.content} onPress={onPress} {...props}>
          {renderContent}
        </Touchable>
      ) : (
        <View style={styles.content}>{renderContent(false)}</View>
      )}
      {accessory && <Row style={styles.accessory}>{accessory}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {borderRadius: radii.row},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    minHeight: 52,
    padding: spacing.ms,
  },
  accessory: {paddingRight: spacing.ms},
});
