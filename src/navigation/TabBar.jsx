import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Badge from '../components/Badge';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import {useEventSelector} from '../hooks/useEventSelector';
import {selectAttentionCounts} from '../store/attentionCounts';
import {colors, radii, shadow, sizes, spacing} from '../theme';

export default function TabBar({tabs, activeIndex, onSelect}) {
  const insets = useSafeAreaInsets();
  const counts = useEventSelector(selectAttentionCounts);

  return (
    <View role="tablist" style={[styles.bar, {bottom: insets.bottom + spacing.sm}]}>
      {tabs.map(({name, icon}, index) => {
        const isActive = index === activeIndex;
        const color = isActive ? colors.white : colors.primary;
        return (
          <Touchable
            key={name}
            role="tab"
            label={counts[name] ? `${name}, ${counts[name]} to check` : name}
            aria-selected={isActive}
            style={[styles.tab, isActive && styles.activeTab]}
            onPress={() => onSelect(name)}>
            <View>
              <Icon name={isActive ? icon : `${icon}-outline`} color={color} />
              <Badge count={counts[name]} style={styles.badge} />
            </View>
            <Text variant="tab" color={color} numberOfLines={1} allowFontScaling={false}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    height: sizes.tabBar,
    flexDirection: 'row',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.chip,
    ...shadow,
  },
  tab: {flexGrow: 1, alignItems: 'center', gap: spacing.xxs, borderRadius: radii.pill},
  activeTab: {backgroundColor: colors.primary},
  badge: {position: 'absolute', top: -6, left: 14},
});
