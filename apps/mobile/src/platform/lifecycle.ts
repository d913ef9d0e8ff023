import type { Language } from '@free-goods/domain/accounts';
import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { noteDeviceConnection } from '../api';

// NetInfo would otherwise probe a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Pauses polling while the app is offline or in the background. */
export function usePlatformLifecycle(_language: Language): void {
  useEffect(() => {
    const stopWatchingNetwork = NetInfo.addEventListener((state) =>
      noteDeviceConnection(state.isConnected !== false),
    );
    const appState = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      stopWatchingNetwork();
      appState.remove();
    };
  }, []);
}
