import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PaletteContext} from '../context/PaletteContext';
import {colors, palettes, radii, spacing} from '../theme';
import IconButton from './IconButton';
import {Column, Row} from './Layout';
import StatusBanners from './StatusBanners';
import Text from './Text';

export default function Header({title, subtitle, children}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <>
      <PaletteContext value={palettes.primary}>
        <Row gap="ms" style={[styles.header, {paddingTop: insets.top + spacing.ms}]}>
          <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
          <Column fill gap="xxs">
            <Text role="heading" variant="rowTitle" numberOfLines={2} maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="caption" secondary numberOfLines={1} maxFontSizeMultiplier={1.5}>
                {subtitle}
              </Text>
            )}
          </Column>
          {children}
        </Row>
      </PaletteContext>
      <StatusBanners />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.ms,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.primary,
  },
});
