import {EventEmitter} from 'node:events';

import type {Services} from '../services';
import type {Channel} from './pubSub';

const PULSE: Channel<{nodeId: string}> = 'nodes';
const PULSE_MS = 2000;
/** A node that has missed this many is taken for dead. */
const MISSED_PULSES = 2;

/** Which other nodes are alive. */
export class Peers extends EventEmitter<{
  lost: [nodeId: string];
  /** A node, or the broker, is new or back, so what it knows is worth asking again. */
  found: [];
}> {
  private readonly silentPulses = new Map<string, number>();

  async open({pubsub, broker, onClose}: Services): Promise<this> {
    const pulse = (): void => void pubsub.tellOthers(PULSE, {nodeId: pubsub.nodeId});
    const timer = setInterval(() => {
      pulse();
      for (const [nodeId, silent] of this.silentPulses) {
        if (silent <= MISSED_PULSES) this.silentPulses.set(nodeId, silent + 1);
        else if (this.silentPulses.delete(nodeId)) this.emit('lost', nodeId);
      }
    }, PULSE_MS);
    onClose(() => clearInterval(timer));
    // A pulse proves that both of the broker's connections work again, at each end.
    let isInDoubt = false;
    broker.on('interrupted', () => (isInDoubt = true));
    await pubsub.subscribe(PULSE, ({nodeId}) => {
      if (isInDoubt || !this.silentPulses.has(nodeId)) this.emit('found');
      isInDoubt = false;
      this.silentPulses.set(nodeId, 0);
    });
    // Nodes meet at once, since one that died unknown would never be missed.
    pulse();
    return this.on('found', pulse);
  }
}
