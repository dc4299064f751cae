import {StyleSheet} from 'react-native';
import {useBottomInset} from '../../hooks/useBottomInset';
import {colors, radii, spacing} from '../../theme';
import IconButton from '../IconButton';
import {Column, Row} from '../Layout';
import Text from '../Text';
import Backdrop from './Backdrop';

export default function Sheet({title, fullHeight, onDismiss, children}) {
  const bottomInset = useBottomInset();
  return (
    <Backdrop label={title} onDismiss={onDismiss} style={styles.backdrop}>
      <Column
        fill={fullHeight}
        gap="ms"
        style={[styles.sheet, {paddingBottom: bottomInset + spacing.md}]}>
        <Row>
          <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onDismiss} />
        </Row>
        {children}
      </Column>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  backdrop: {justifyContent: 'flex-end'},
  sheet: {
    flexShrink: 1,
    padding: spacing.md,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.white,
  },
  title: {flex: 1},
});
