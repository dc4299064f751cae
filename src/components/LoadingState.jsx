import {useEffect, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {synchronizeNow} from '../store/requestActions';
import {selectIsOffline} from '../store/runtimeSlice';
import {colors, radii, spacing} from '../theme';
import Button from './Button';
import Card from './Card';
import EmptyState from './EmptyState';

const PULSE_DURATION_MS = 700;

function Skeleton() {
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const createFade = toValue =>
      Animated.timing(opacity, {toValue, duration: PULSE_DURATION_MS, useNativeDriver: true});
    const animation = Animated.loop(Animated.sequence([createFade(0.4), createFade(1)]));
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, {opacity}]}>
      {[0, 1, 2].map(index => (
        <Card key={index}>
          <View style={[styles.line, styles.shortLine]} />
          <View style={styles.line} />
        </Card>
      ))}
    </Animated.View>
  );
}

/** Stands in for data that is not cached: a skeleton or, without a connection, the cause. */
export default function LoadingState() {
  const dispatch = useDispatch();
  if (!useSelector(selectIsOffline)) {
    return <Skeleton />;
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Not downloaded yet"
      hint="This will load as soon as Muster can be reached.">
      <Button label="Retry" onPress={() => dispatch(synchronizeNow())} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: spacing.ms, padding: spacing.md},
  line: {height: 20, borderRadius: radii.sm, backgroundColor: colors.divider},
  shortLine: {width: '55%'},
});
