import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useDevice} from '../context/DeviceContext';
import {selectActiveRoute} from '../store/runtimeSlice';
import {TAB_NAMES} from './EventTabs';
import {SIGNED_IN_SCREENS} from './screens';

/** Returns the route of `muster://invite/<code>` or `muster://events/<id>`, or else null. */
function parseDeepLink(url) {
  const [, kind, value] = url.match(/^muster:\/\/(invite|events)\/([\w-]+)/) ?? [];
  const routesByKind = {
    invite: {name: 'JoinEvent', params: {code: value}},
    events: {name: 'Timeline', params: {eventId: value}},
  };
  return routesByKind[kind] ?? null;
}

function selectIsSignedInRouteActive(state) {
  const name = selectActiveRoute(state)?.name;
  return name in SIGNED_IN_SCREENS || TAB_NAMES.includes(name);
}

/** Opens the route of a notification press or a deep link once the signed-in screens exist. */
export function useExternalRoutes(navigationRef) {
  const {notifications, system} = useDevice();
  const [pendingRoute, setPendingRoute] = useState(null);
  const isReady = useSelector(selectIsSignedInRouteActive);

  useEffect(() => notifications.subscribeToPresses(setPendingRoute), [notifications]);
  useEffect(() => system.subscribeToLinks(url => setPendingRoute(parseDeepLink(url))), [system]);

  useEffect(() => {
    if (!isReady || !pendingRoute) {
      return;
    }
    const {name, params} = pendingRoute;
    setPendingRoute(null);
    if (TAB_NAMES.includes(name)) {
      navigationRef.navigate('EventHome', {...params, screen: name}, {pop: true});
    } else {
      navigationRef.navigate(name, params);
    }
  }, [isReady, navigationRef, pendingRoute]);
}
