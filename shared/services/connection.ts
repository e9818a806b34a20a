import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';

const useConnection = create(() => ({ isOffline: false }));

// Left to itself, NetInfo tests the connection by polling a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(({ isConnected }) => useConnection.setState({ isOffline: isConnected === false }));

export function useIsOffline(): boolean {
  return useConnection((state) => state.isOffline);
}

/** Calls `listener` whenever the app comes back to the foreground or back online. Returns the way to stop. */
export function onReturn(listener: () => void): () => void {
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  const stopWatching = useConnection.subscribe((now, before) => {
    if (before.isOffline && !now.isOffline && AppState.currentState !== 'background') listener();
  });
  return () => {
    foreground.remove();
    stopWatching();
  };
}
