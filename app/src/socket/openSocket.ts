import type {RadioSocket} from '@jobsite/core/radio';

/** React Native's WebSocket takes headers, which the DOM's types do not know. */
const NativeSocket = WebSocket as unknown as new (
  url: string,
  protocols: null,
  options: {headers: Record<string, string>},
) => WebSocket;

class ClosableSocket extends NativeSocket {
  /** Android ignores a close during the handshake. The socket would open, and be sent every call. */
  override close(): void {
    if (this.readyState === this.CONNECTING) this.addEventListener('open', () => this.close());
    super.close();
  }
}

export function openSocket(url: string, token: string): RadioSocket {
  return new ClosableSocket(url, null, {headers: {Authorization: `Bearer ${token}`}});
}
