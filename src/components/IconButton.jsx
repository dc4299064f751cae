import {ActivityIndicator, StyleSheet} from 'react-native';
import {usePalette} from '../context/PaletteContext';
import {radii} from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({icon, filled, ...props}) {
  const palette = usePalette();
  const color = filled ? palette.controlText : palette.control;
  return (
    <Touchable
      style={[styles.button, {backgroundColor: filled ? palette.control : palette.chip}]}
      {...props}>
      {isRunning =>
        isRunning ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          <Icon name={icon} color={color} />
        )
      }
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', borderRadius: radii.pill},
});
