import {StyleSheet} from 'react-native';
import {usePalette} from '../context/PaletteContext';
import {spacing} from '../theme';
import Icon from './Icon';
import {Column} from './Layout';
import Text from './Text';

export default function EmptyState({icon, title, hint, children}) {
  const palette = usePalette();
  return (
    <Column gap="lg" style={styles.container}>
      <Column style={styles.message}>
        <Icon name={icon} size={64} color={palette.secondaryText} />
        <Text role="heading" variant="heading" centered>
          {title}
        </Text>
        {hint && (
          <Text secondary centered>
            {hint}
          </Text>
        )}
      </Column>
      <Column>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'center', padding: spacing.lg},
  message: {alignItems: 'center'},
});
