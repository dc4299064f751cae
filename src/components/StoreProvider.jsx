import {useEffect, useState} from 'react';
import {Provider} from 'react-redux';
import {useDevice} from '../context/DeviceContext';
import {createStore} from '../store/createStore';
import {closeConnection, restoreSession} from '../store/sessionActions';
import Screen from './Screen';

/** Creates the store and renders `children` once the stored state is loaded. */
export default function StoreProvider({apiUrl, children}) {
  const device = useDevice();
  const [store] = useState(() => createStore({device, apiUrl}));
  const [restoration, setRestoration] = useState({isComplete: false});

  useEffect(() => {
    store.dispatch(restoreSession()).then(
      () => setRestoration({isComplete: true}),
      error => setRestoration({error}),
    );
    return () => store.dispatch(closeConnection());
  }, [store]);

  if (restoration.error) {
    throw restoration.error;
  }
  return (
    <Provider store={store}>
      {restoration.isComplete ? children : <Screen palette="primary" />}
    </Provider>
  );
}
