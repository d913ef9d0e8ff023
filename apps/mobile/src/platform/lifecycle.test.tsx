import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { usePlatformLifecycle } from './lifecycle';

test('only a connection that is known to be lost counts as offline, and no third party is probed', () => {
  renderHook(() => usePlatformLifecycle('en'));
  const [report] = NetInfo.addEventListener.mock.lastCall;
  report({ isConnected: null, isInternetReachable: false });
  expect(onlineManager.isOnline()).toBe(true);
  report({ isConnected: false });
  expect(onlineManager.isOnline()).toBe(false);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
