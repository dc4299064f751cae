import {ScrollView, StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import Avatar from '../Avatar';
import Button from '../Button';
import {Column, Row} from '../Layout';
import Text from '../Text';
import Backdrop from './Backdrop';

/** Closes with true if the user confirms. */
export default function ConfirmDialog({
  title,
  text,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onClose,
}) {
  return (
    <Backdrop label={title} onDismiss={onClose} style={styles.backdrop}>
      <Column gap="lg" style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.message}>
          <Avatar
            size={64}
            icon={isDestructive ? 'warning-outline' : 'help-outline'}
            tone={isDestructive ? 'error' : 'information'}
          />
          <Text role="heading" variant="dialogTitle" centered>
            {title}
          </Text>
          <Text secondary centered>
            {text}
          </Text>
        </ScrollView>
        <Row wrap>
          <Button fill variant="secondary" label={cancelLabel} onPress={() => onClose(false)} />
          <Button
            fill
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => onClose(true)}
          />
        </Row>
      </Column>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  backdrop: {alignItems: 'center', justifyContent: 'center'},
  dialog: {
    flexShrink: 1,
    width: '90%',
    maxWidth: 340,
    marginBottom: spacing.xl,
    padding: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: colors.white,
  },
  message: {alignItems: 'center', gap: spacing.ms},
});
