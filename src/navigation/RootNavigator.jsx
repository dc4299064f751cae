import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useDispatch, useSelector} from 'react-redux';
import {useOverlays} from '../context/OverlayContext';
import {setActiveRoute} from '../store/runtimeSlice';
import {selectUser} from '../store/sessionSlice';
import {colors} from '../theme';
import EventScope from './EventScope';
import {ONBOARDING_SCREENS, SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS} from './screens';
import {useExternalRoutes} from './useExternalRoutes';

const Stack = createNativeStackNavigator();
const THEME = {...DefaultTheme, colors: {...DefaultTheme.colors, background: colors.page}};

function selectScreens(state) {
  const user = selectUser(state);
  if (!user) {
    return SIGNED_OUT_SCREENS;
  }
  return user.role ? SIGNED_IN_SCREENS : ONBOARDING_SCREENS;
}

function renderScreenLayout({route: {params}, children}) {
  // A notification can navigate to the open screen with other parameters; the key resets its state.
  return params?.eventId ? (
    <EventScope key={`${params.eventId}/${params.threadKey}`} eventId={params.eventId}>
      {children}
    </EventScope>
  ) : (
    children
  );
}

export default function RootNavigator() {
  const dispatch = useDispatch();
  const screens = useSelector(selectScreens);
  const navigationRef = useNavigationContainerRef();
  const {closeOverlay} = useOverlays();
  useExternalRoutes(navigationRef);

  function handleNavigation() {
    const {name, params} = navigationRef.getCurrentRoute();
    closeOverlay();
    dispatch(setActiveRoute({name, params}));
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={{enabled: false}}
      onReady={handleNavigation}
      onStateChange={handleNavigation}>
      <Stack.Navigator screenOptions={{headerShown: false}} screenLayout={renderScreenLayout}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
