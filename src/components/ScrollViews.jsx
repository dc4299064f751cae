import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {FlashList} from '@shopify/flash-list';
import {useContext} from 'react';
import {RefreshControl, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {synchronizeNow} from '../store/requestActions';
import {sizes, spacing} from '../theme';
import ListCell from './ListCell';

/** With the default, FlashList hides a row that is inserted at index 0. */
const DISABLED_POSITION_MAINTENANCE = {disabled: true};
/** When `data` shrinks, a pooled cell can keep an index past its end, and FlashList then throws. */
const RECYCLE_POOL_SIZE = 0;

/** Returns the padding that lets content scroll clear of the tab bar and the home indicator. */
function useContentPadding(edgeToEdge) {
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const {bottom} = useSafeAreaInsets();
  return {
    padding: edgeToEdge ? 0 : spacing.md,
    paddingBottom: bottom + spacing.lg + (isInTabs ? sizes.tabBar : 0),
  };
}

function usePullToRefresh() {
  const dispatch = useDispatch();
  const {runAction, isRunning} = useAsyncAction(() => dispatch(synchronizeNow()));
  return {refreshing: isRunning, onRefresh: runAction};
}

/** Scrolls a bounded amount of content. */
export function ScrollBody({refreshable, children}) {
  const refreshProps = usePullToRefresh();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, useContentPadding()]}
      refreshControl={refreshable ? <RefreshControl {...refreshProps} /> : undefined}>
      {children}
    </ScrollView>
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

const getItemId = item => item.id;

/** A virtualized list that synchronizes on pull. */
export function List({header, edgeToEdge, ...props}) {
  return (
    <FlashList
      keyExtractor={getItemId}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={DISABLED_POSITION_MAINTENANCE}
      maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
      contentContainerStyle={useContentPadding(edgeToEdge)}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      {...usePullToRefresh()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  body: {flexGrow: 1, gap: spacing.md},
  header: {gap: spacing.ms, paddingBottom: spacing.ms},
  separator: {height: 10},
});
