import NetInfo from '@react-native-community/netinfo';
import { fetch } from 'expo/fetch';
import { API_ADDRESS } from './api-address';

type Stream = ReadableStream<Uint8Array>;

/** Calls back when the device's connection may have changed. Returns how to stop. */
export function onNetworkChange(listener: () => void): () => void {
  // The default probe is a Google address, which hospital Wi-Fi may block.
  NetInfo.configure({
    reachabilityUrl: `${API_ADDRESS}/api/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(listener);
}

export async function openStream(url: string, signal: AbortSignal): Promise<Stream | null> {
  const response = await fetch(url, { signal, headers: { accept: 'text/event-stream' } });
  return response.ok ? response.body : null;
}
