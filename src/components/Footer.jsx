import {StyleSheet} from 'react-native';
import {usePalette} from '../context/PaletteContext';
import {useBottomInset} from '../hooks/useBottomInset';
import {spacing} from '../theme';
import {Column} from './Layout';

/** The fixed bar at the bottom of a screen, above the home indicator or the keyboard. */
export default function Footer({children}) {
  const palette = usePalette();
  const bottomInset = useBottomInset();
  return (
    <Column
      style={[
        styles.footer,
        {
          paddingBottom: bottomInset + spacing.ms,
          borderTopColor: palette.chip,
          backgroundColor: palette.background,
        },
      ]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: {paddingTop: spacing.ms, paddingHorizontal: spacing.md, borderTopWidth: 1},
});
