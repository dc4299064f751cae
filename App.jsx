import {StatusBar} from 'react-native';
import {SafeAreaProvider, initialWindowMetrics} from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ErrorBoundary';
import OverlayProvider from './src/components/overlays/OverlayProvider';
import StoreProvider from './src/components/StoreProvider';
import ToastHost from './src/components/ToastHost';
import {DeviceContext} from './src/context/DeviceContext';
import RootNavigator from './src/navigation/RootNavigator';

export default function App({device, apiUrl, windowMetrics = initialWindowMetrics}) {
  return (
    <DeviceContext value={device}>
      <SafeAreaProvider initialMetrics={windowMetrics}>
        <StatusBar barStyle="light-content" />
        <ErrorBoundary>
          <StoreProvider apiUrl={apiUrl}>
            <OverlayProvider>
              <RootNavigator />
            </OverlayProvider>
          </StoreProvider>
        </ErrorBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </DeviceContext>
  );
}
