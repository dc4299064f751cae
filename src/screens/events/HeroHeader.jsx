import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import Badge from '../../components/Badge';
import IconButton from '../../components/IconButton';
import {Column, Row} from '../../components/Layout';
import Pattern from '../../components/Pattern';
import SearchInput from '../../components/SearchInput';
import Wordmark from '../../components/Wordmark';
import {PaletteContext} from '../../context/PaletteContext';
import {selectUserWrites} from '../../store/writeQueueSlice';
import {colors, palettes, radii, sizes, spacing} from '../../theme';

const PATTERN_HEIGHT = 220;

export default function HeroHeader({query, onChangeQuery}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const writeCount = useSelector(selectUserWrites).length;

  return (
    <PaletteContext value={palettes.primary}>
      <Column gap="md" style={[styles.header, {paddingTop: insets.top + spacing.md}]}>
        <Pattern color={colors.translucentWhite} height={PATTERN_HEIGHT} />
        <Row style={styles.titleRow}>
          <View style={styles.spacer} />
          <Wordmark />
          <View>
            <IconButton
              icon="settings-outline"
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
            <Badge count={writeCount} style={styles.badge} />
          </View>
        </Row>
        <SearchInput label="Search events" value={query} onChangeText={onChangeQuery} />
      </Column>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  header: {
    overflow: 'hidden',
    padding: spacing.md,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    backgroundColor: colors.primary,
  },
  titleRow: {justifyContent: 'space-between'},
  spacer: {width: sizes.touchTarget},
  badge: {position: 'absolute', top: -4, right: -4, pointerEvents: 'none'},
});
