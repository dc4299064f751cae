import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {PaletteContext} from '../context/PaletteContext';
import {palettes} from '../theme';

/** The root of a screen and its only keyboard mechanism; edge-to-edge Android does not resize. */
export default function Screen({palette = 'light', children}) {
  return (
    <PaletteContext value={palettes[palette]}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.screen, {backgroundColor: palettes[palette].background}]}>
        {children}
      </KeyboardAvoidingView>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
