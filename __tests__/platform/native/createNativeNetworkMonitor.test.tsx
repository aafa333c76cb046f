/** Runs NetInfo's own JavaScript, and replaces only its native module. */
const WIFI = { type: 'wifi', isConnected: true, details: { isConnectionExpensive: false } };
const HOTSPOT = { type: 'wifi', isConnected: true, details: { isConnectionExpensive: true } };
const CELLULAR = { type: 'cellular', isConnected: true, details: { isConnectionExpensive: true } };
const OFFLINE = { type: 'none', isConnected: false, details: null };

function createMonitor() {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules } = jest.requireActual('react-native');
  NativeModules.RNCNetInfo = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    configure: jest.fn(),
    getCurrentState: () => new Promise(() => {}),
  };
  const { createNativeNetworkMonitor } = jest.requireActual(
    '../../../src/platform/native/createNativeNetworkMonitor',
  );
  return {
    monitor: createNativeNetworkMonitor(),
    emitState: (state) => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state),
  };
}

test('sends no reachability request', () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));

  createMonitor().emitState(WIFI);

  expect(fetchSpy).not.toHaveBeenCalled();
});

test('assumes a metered connection until the system reports one', () => {
  expect(createMonitor().monitor.getConnectionType()).toBe('cellular');
});

test.each([
  ['unmetered Wi-Fi', 'wifi', WIFI],
  ['a metered hotspot', 'cellular', HOTSPOT],
  ['mobile data', 'cellular', CELLULAR],
])('classifies %s as %s', (_description, expectedType, state) => {
  const { monitor, emitState } = createMonitor();

  [OFFLINE, state].forEach(emitState);

  expect(monitor.getConnectionType()).toBe(expectedType);
});

test('notifies subscribers only when the connection type changes', () => {
  const { monitor, emitState } = createMonitor();
  const listener = jest.fn();
  monitor.subscribe(listener);

  [WIFI, WIFI, OFFLINE].forEach(emitState);

  expect(listener.mock.calls).toEqual([['wifi'], ['none']]);
});
