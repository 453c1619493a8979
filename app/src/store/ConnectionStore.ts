import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { makeAutoObservable } from 'mobx';

/** Whether the backend can be reached. Until the first check answers, it is taken to be. */
export class ConnectionStore {
  isOnline = true;

  constructor(baseUrl: string) {
    makeAutoObservable(this);
    // Left alone, NetInfo would poll Google on iOS, and on Android miss a backend on the home network.
    NetInfo.configure({
      reachabilityUrl: `${baseUrl}/health`,
      reachabilityTest: (response) => Promise.resolve(response.ok),
      useNativeReachability: false,
    });
    NetInfo.addEventListener((state) => this.note(state));
  }

  private note({ isConnected, isInternetReachable }: NetInfoState): void {
    this.isOnline = isConnected !== false && isInternetReachable !== false;
  }
}
