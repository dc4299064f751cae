import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {PaletteContext} from '../context/PaletteContext';
import {colors, palettes, radii, sizes, spacing} from '../theme';
import Button from './Button';
import {Column} from './Layout';
import Text from './Text';

const DURATION_MS = 5000;
const DURATION_WITH_ACTION_MS = 12_000;

/** `toast` is `{title, text?, action?: {label, onPress}}`. */
export function toToastOptions(toast) {
  return {
    type: 'message',
    visibilityTime: toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    props: toast,
  };
}

function ToastView({title, text = '', action}) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title} ${text}`);
  }, [title, text]);

  function runAction() {
    Toast.hide();
    return action.onPress();
  }

  return (
    <PaletteContext value={palettes.primary}>
      <View role="alert" style={styles.toast}>
        <Column fill gap="xxs">
          <Text variant="label" numberOfLines={4}>
            {title}
          </Text>
          {text !== '' && (
            <Text variant="detail" secondary>
              {text}
            </Text>
          )}
        </Column>
        {action && <Button compact label={action.label} onPress={runAction} />}
      </View>
    </PaletteContext>
  );
}

const CONFIG = {message: ({isVisible, props}) => isVisible && <ToastView {...props} />};

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={CONFIG}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + sizes.tabBar + spacing.lg}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    marginHorizontal: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.primaryRaised,
    backgroundColor: colors.text,
  },
});
