import type {RadioSocket} from '@jobsite/core/radio';

/** React Native's WebSocket takes headers, which the DOM's types do not know. */
const NativeSocket = WebSocket as unknown as new (
  url: string,
  protocols: null,
  options: {headers: Record<string, string>},
) => RadioSocket;

export function openSocket(url: string, token: string): RadioSocket {
  return new NativeSocket(url, null, {headers: {Authorization: `Bearer ${token}`}});
}
