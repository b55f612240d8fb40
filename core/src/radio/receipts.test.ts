import {describe, expect, test} from 'vitest';

import {LIST_DELAY_MS} from './receipts';
import {numbers} from './testing';
import {SITE, callScript, idOf, onlineRig, standingEvent} from './testing/rig';

const call = callScript(1);

function onShift() {
  const rig = onlineRig();
  const listed = (...rows: [number: number, fields?: object][]) => {
    const items = rows.map(([number, fields]) => ({
      id: idOf(number),
      siteId: SITE,
      speakerId: idOf(3000 + number),
      speakerName: `Speaker ${number}`,
      targetKind: 'all',
      endReason: 'released',
      startedAt: new Date(rig.clock.startedAt - 100_000 + number).toISOString(),
      durationMs: 1000,
      hasAudio: true,
      ...fields,
    }));
    return (rig.http.replies.listMissedCalls = {items});
  };
  rig.http.status = 200;
  listed();
  rig.sockets.latest.replay(standingEvent('on_channel'));
  return {
    ...rig,
    listed,
    receipts: () => rig.sockets.latest.sentOf('heard').map(each => each.transmissionId),
    missedIds: () => rig.radio.state.missed.map(each => each.transmissionId),
  };
}

describe('a receipt', () => {
  test('goes once, when the last word has been played', async () => {
    const {radio, sockets, clock, receipts} = onShift();
    sockets.latest.replay(call.start, call.audio(0, 50), call.end);
    await clock.advance(990);
    expect(receipts()).toEqual([]);
    await clock.advance(20);
    radio.sayAgain();
    await clock.advance(2000);
    expect(receipts()).toEqual([idOf(1)]);
  });

  test('waits its turn in a crowd, but not past the next receipt or a sign-out', async () => {
    const {radio, sockets, clock, receipts} = onShift();
    const hear = (number: number, receiptWithinMs?: number) => {
      const {start, audio, end} = callScript(number);
      sockets.latest.replay(start, audio(0, 20), {...end, receiptWithinMs});
      return clock.advance(500);
    };
    await hear(1, 1000);
    expect(receipts()).toEqual([]);
    await clock.advance(1000);
    expect(receipts()).toEqual([idOf(1)]);
    await hear(2, 4000);
    await hear(3);
    expect(receipts()).toEqual([1, 2, 3].map(idOf));
    await hear(4, 4000);
    radio.stop();
    expect(receipts()).toEqual([1, 2, 3, 4].map(idOf));
  });

  test.each([
    ['lacks its start', [call.start, call.audio(10, 40), call.end]],
    ['was ended by a mute', [call.start, call.audio(0, 50), {...call.end, endReason: undefined}]],
    ['had no audio', [call.start, call.end]],
  ])('is not sent for a transmission that %s', async (_how, steps) => {
    const {sockets, clock, receipts} = onShift();
    sockets.latest.replay(...steps);
    await clock.advance(2000);
    expect(receipts()).toEqual([]);
  });

  test.each(['does not open', 'makes no sound'])('waits for Play if the speaker %s', async how => {
    const {radio, sockets, audio, clock, receipts, missedIds} = onShift();
    const {open} = audio.speaker;
    audio.speaker.open = async name => {
      if (how === 'does not open') throw new Error('On a phone call');
      return {...(await open(name)), wasAudible: () => false};
    };
    sockets.latest.replay(call.start, call.audio(0, 25));
    await clock.advance(500);
    sockets.latest.replay(call.audio(25, 25), call.end);
    await clock.advance(2000);
    expect([receipts(), missedIds()]).toEqual([[], [idOf(1)]]);
    audio.speaker.open = open;
    radio.sayAgain(idOf(1));
    await clock.advance(2000);
    expect([receipts(), missedIds()]).toEqual([[idOf(1)], []]);
  });

  test('that died with its link is repeated, and nothing is called missed', async () => {
    const {sockets, clock, audio, listed, receipts, missedIds, reconnect} = onShift();
    sockets.latest.replay(call.start, call.audio(0, 50), call.end);
    await clock.advance(2000);
    sockets.latest.drop();
    listed([1]);
    await reconnect();
    sockets.latest.replay(call.missed, call.end);
    await clock.advance(LIST_DELAY_MS);
    expect(audio.playbacks).toHaveLength(1);
    expect([receipts(), missedIds()]).toEqual([[idOf(1)], []]);
  });
});

describe('missed calls', () => {
  test('never play by themselves, put private ones first, and last for the shift', async () => {
    const {sockets, clock, audio, listed, missedIds} = onShift();
    listed([3], [2], [1, {targetKind: 'user'}]);
    await clock.advance(5000);
    expect(missedIds()).toEqual([1, 3, 2].map(idOf));
    expect([audio.playbacks, audio.cues]).toEqual([[], ['missed']]);
    sockets.latest.replay(standingEvent('off_shift', SITE, {onShift: false}));
    expect(missedIds()).toEqual([]);
  });

  test('include a private call on a later page, which is fetched only once', async () => {
    const {sockets, http, clock, listed, missedIds, reconnect} = onShift();
    const [newer, older] = [{...listed([2]), next: 'older'}, listed([1, {targetKind: 'user'}])];
    const cursors: unknown[] = [];
    http.replies.listMissedCalls = ({query}: {query: {cursor?: string}}) => {
      cursors.push(query.cursor);
      return query.cursor ? older : newer;
    };
    await clock.advance(LIST_DELAY_MS);
    sockets.latest.drop();
    await reconnect();
    await clock.advance(LIST_DELAY_MS);
    expect(missedIds()).toEqual([1, 2].map(idOf));
    expect(cursors).toEqual([undefined, 'older', undefined]);
  });

  test('leave out what catch-up is playing', async () => {
    const {sockets, clock, audio, listed} = onShift();
    listed([1]);
    sockets.latest.replay(call.missed, call.audio(0, 200), call.end);
    await clock.advance(5000);
    expect(audio.cues).toEqual(['end']);
  });

  test('are played from the server on request, without moving the catch-up cursor', async () => {
    const {radio, sockets, clock, audio, listed, receipts, missedIds, reconnect} = onShift();
    listed([1]);
    await clock.advance(LIST_DELAY_MS);
    radio.sayAgain(idOf(1));
    expect(sockets.latest.sentOf('replay')).toMatchObject([{transmissionId: idOf(1)}]);
    sockets.latest.replay({...call.missed, replayed: true}, call.audio(0, 50), call.end);
    await clock.advance(2000);
    expect([audio.heardNumbers, receipts(), missedIds()]).toEqual([
      numbers(1000, 50),
      [idOf(1)],
      [],
    ]);
    sockets.latest.drop();
    await reconnect();
    expect(sockets.latest.path).not.toContain(idOf(1));
  });

  test('stay listed when the audio is gone, and lose the name of someone who deleted it', async () => {
    const {radio, sockets, clock, listed} = onShift();
    listed([2]);
    sockets.latest.replay(call.start, call.audio(0, 50), call.end);
    await clock.advance(2000);
    sockets.latest.replay({type: 'replay_refused', transmissionId: idOf(2)});
    radio.forgetSpeakers(() => true);
    expect(radio.state.missed).toMatchObject([{playableUntil: 0}]);
    expect(JSON.stringify(radio.state)).not.toContain('Speaker');
  });
});
