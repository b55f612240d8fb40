import {setImmediate as nextTurn} from 'node:timers/promises';

/** Lets one waiter through each turn of the event loop, so that voice goes out between them. */
export class Turnstile {
  private last = Promise.resolve();

  pass(): Promise<void> {
    return (this.last = this.last.then(() => nextTurn()));
  }
}
