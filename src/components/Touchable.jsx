import {Pressable, StyleSheet} from 'react-native';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {sizes} from '../theme';

/**
 * The base of every control. While an asynchronous `onPress` runs, further presses are ignored,
 * and its failure shows a toast. `children` may be a function of that running state.
 */
export default function Touchable({
  onPress,
  label,
  role = 'button',
  disabled,
  style,
  children,
  ...props
}) {
  const {runAction, isRunning} = useAsyncAction(onPress);
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={isRunning}
      disabled={disabled}
      onPress={() => {
        runAction();
      }}
      style={({pressed}) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...props}>
      {typeof children === 'function' ? children(isRunning) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center'},
  dimmed: {opacity: 0.55},
});
