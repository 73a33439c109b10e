import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise test the connection against Google. Our own calls are the test.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchConnection = (onChange: (connected: boolean) => void): (() => void) =>
  NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
