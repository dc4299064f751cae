import {useEffect, useMemo, useRef, useState} from 'react';
import {BackHandler, Keyboard, Platform, StyleSheet, View} from 'react-native';
import {OverlayContext} from '../../context/OverlayContext';
import ConfirmDialog from './ConfirmDialog';
import OptionSheet from './OptionSheet';

/**
 * Shows one sheet or dialog above `children`. It is an ordinary view, not a `Modal`, because iOS
 * discards a picker that is presented while a modal closes, and toasts render beneath a modal.
 */
export default function OverlayProvider({children}) {
  const [overlay, setOverlay] = useState(null);
  const closeRef = useRef(null);

  const actions = useMemo(() => {
    let overlayCount = 0;

    /** Renders `Component` and resolves with the value that it passes to its `onClose` prop. */
    function openOverlay(Component, props) {
      Keyboard.dismiss();
      closeRef.current?.();
      return new Promise(resolve => {
        closeRef.current = result => {
          closeRef.current = null;
          setOverlay(null);
          resolve(result);
        };
        overlayCount += 1;
        setOverlay(<Component key={overlayCount} {...props} onClose={closeRef.current} />);
      });
    }

    /** `menuItems` are `{label, icon, run}`; falsy entries are left out. */
    async function showMenu(title, menuItems) {
      const options = menuItems.filter(Boolean).map((item, index) => ({...item, value: index}));
      return options[await openOverlay(OptionSheet, {title, options})]?.run();
    }

    return {
      openOverlay,
      showMenu,
      closeOverlay: () => closeRef.current?.(),
      confirmAction: props => openOverlay(ConfirmDialog, props),
      chooseOption: props => openOverlay(OptionSheet, props),
    };
  }, []);

  useEffect(() => {
    if (!overlay || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      actions.closeOverlay();
      return true;
    });
    return () => subscription.remove();
  }, [actions, overlay]);

  return (
    <OverlayContext value={actions}>
      <View collapsable={false} aria-hidden={overlay !== null} style={styles.content}>
        {children}
      </View>
      {overlay}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
