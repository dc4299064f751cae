import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Android emits only the `keyboardDid` events. */
const EVENT_PREFIX = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid';

/** Returns the bottom safe-area inset, or 0 while the keyboard covers it. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`${EVENT_PREFIX}Show`, () => setIsKeyboardVisible(true)),
      Keyboard.addListener(`${EVENT_PREFIX}Hide`, () => setIsKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isKeyboardVisible ? 0 : insets.bottom;
}
