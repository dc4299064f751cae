import {useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';

/**
 * A FlashList cell. FlashList binds `onLayout` to `index` and throws if that index no longer exists,
 * so a late layout event goes to the current handler, or to none once the cell is unmounted.
 */
export default function ListCell({index, onLayout, ...viewProps}) {
  const onLayoutRef = useRef(null);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />;
}
