import {useEffect, useState} from 'react';
import {Animated, KeyboardAvoidingView, Pressable, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing} from '../../theme';

const FADE_DURATION_MS = 150;

export default function Backdrop({label, onDismiss, style, children}) {
  const insets = useSafeAreaInsets();
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [opacity]);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={() => onDismiss()}
      style={[styles.layer, styles.backdrop, {opacity}]}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.layer, {paddingTop: insets.top + spacing.xl}, style]}>
        <Pressable aria-hidden tabIndex={-1} style={styles.layer} onPress={() => onDismiss()} />
        {children}
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0},
  backdrop: {backgroundColor: colors.backdrop},
});
