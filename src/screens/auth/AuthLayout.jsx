import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Column} from '../../components/Layout';
import Pattern from '../../components/Pattern';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import Wordmark from '../../components/Wordmark';
import {PaletteContext} from '../../context/PaletteContext';
import {useBottomInset} from '../../hooks/useBottomInset';
import {colors, palettes, radii, spacing} from '../../theme';

export default function AuthLayout({title, text, children}) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <Screen palette="primary">
      <Pattern color={colors.translucentWhite} />
      <View style={[styles.brand, {marginTop: insets.top}]}>
        <Wordmark large />
      </View>
      <PaletteContext value={palettes.light}>
        <View style={styles.panel}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, {paddingBottom: bottomInset + spacing.lg}]}>
            <Column>
              <Text role="heading" variant="display">
                {title}
              </Text>
              <Text secondary>{text}</Text>
            </Column>
            {children}
          </ScrollView>
        </View>
      </PaletteContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.md},
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.white,
  },
  content: {gap: spacing.md, padding: spacing.lg},
});
