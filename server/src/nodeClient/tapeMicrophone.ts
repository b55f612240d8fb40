import {PACKET_MS} from '@jobsite/core/protocol';
import type {Microphone} from '@jobsite/core/radio';

/** Speaks recorded Opus packets at their own pace, and calls `onRunOut` after the last. */
export function tapeMicrophone(
  tape: () => readonly Uint8Array[],
  onRunOut = (): void => {},
): Microphone {
  return {
    open(onPacket) {
      const packets = tape();
      const startedAt = performance.now();
      let sent = 0;
      // Paced by the clock, since intervals run a little slow.
      const timer = setInterval(() => {
        const due = Math.min(
          Math.round((performance.now() - startedAt) / PACKET_MS),
          packets.length,
        );
        while (sent < due) onPacket(packets[sent++]!);
        if (sent < packets.length) return;
        clearInterval(timer);
        onRunOut();
      }, PACKET_MS);
      return {stop: async () => clearInterval(timer)};
    },
  };
}
