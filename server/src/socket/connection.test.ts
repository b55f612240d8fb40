import {afterEach, beforeEach, expect, test, vi} from 'vitest';

import {Connection} from './connection';
import {eventFrame} from './frames';
import {Pacer} from './pacer';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const [VOICE, MOVES] = [[{data: 'v', bytes: 1}], {data: 'm', bytes: 1}];

function crewOf(size: number) {
  const pacer = new Pacer();
  return Array.from({length: size}, () => {
    const writes: string[] = [];
    const socket = {
      readyState: WebSocket.OPEN,
      getBufferedAmount: () => 0,
      send: (data: string) => writes.push(data),
      cork(sendAll: () => void) {
        const before = writes.length;
        sendAll();
        writes.push(writes.splice(before).join(''));
      },
    };
    const caller = {userId: 'u', sessionId: 's'};
    return {writes, connection: new Connection(caller, socket as never, pacer)};
  });
}

test('in a large call, moves ride on voice, spread over several messages', () => {
  const crew = crewOf(2000);
  const speak = () => crew.forEach(({connection}) => connection.writeVoice(VOICE));
  speak();
  for (const {connection} of crew) connection.queue(MOVES);
  for (let message = 0; message < 5; message++) {
    vi.advanceTimersByTime(100);
    speak();
  }
  const rides = crew.map(({writes}) => writes.indexOf('vm'));
  expect(new Set(rides)).toEqual(new Set([1, 2, 3, 4, 5]));
  expect(new Set(crew.map(({writes}) => writes.length))).toEqual(new Set([6]));
});

test('moves that wait for a ride still arrive when the voice stops', () => {
  const crew = crewOf(50);
  for (const {connection} of crew) {
    connection.writeVoice(VOICE);
    connection.queue(MOVES);
  }
  vi.runAllTimers();
  expect(new Set(crew.map(({writes}) => `${writes}`))).toEqual(new Set(['v,m']));
});

test('a turn of bulk is measured in bytes, whatever the alphabet', () => {
  const [{connection, writes}] = crewOf(1);
  const twelveKilobytes = eventFrame({type: 'error', code: 'invalid', message: '屋'.repeat(4000)});
  connection.queue(twelveKilobytes);
  connection.queue(twelveKilobytes);
  vi.runAllTimers();
  expect(writes).toHaveLength(2);
});
