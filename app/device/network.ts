import NetInfo, {useNetInfo} from '@react-native-community/netinfo';

/** Reports the connection now, and whenever it comes, goes or changes kind (Wi-Fi to mobile). */
export const watchConnection = (onChange: (online: boolean) => void) => {
  // Left on, the reachability check calls a third party's server.
  NetInfo.configure({reachabilityShouldRun: () => false});

  let last: string | undefined;
  NetInfo.addEventListener(({isConnected, type}) => {
    const online = isConnected !== false;
    const connection = online ? `by ${type}` : 'none';
    if (connection !== last) {
      last = connection;
      onChange(online);
    }
  });
};

/** Whether the sailor may be paying by the megabyte. Until the system has said, they are. */
export const useIsMetered = (): boolean =>
  useNetInfo().details?.isConnectionExpensive ?? true;
