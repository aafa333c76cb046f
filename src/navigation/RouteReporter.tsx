import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { useServices } from '@/hooks/useServices';

/** Tells `RemoteInputGate` which screen has focus, before that screen is drawn. */
export function RouteReporter({ route }: { route: Route<string> | undefined }): null {
  const { remoteInputGate } = useServices();
  const routeName =
    route?.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Chats') : route?.name;

  useLayoutEffect(
    () => remoteInputGate.setRoute(routeName),
    [remoteInputGate, routeName, route?.key],
  );
  useLayoutEffect(() => () => remoteInputGate.setRoute(), [remoteInputGate]);
  return null;
}
