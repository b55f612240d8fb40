import {PACKET_MS, SECOND_MS} from '@jobsite/core/protocol';
import type {Cancel, MicrophoneFault} from '@jobsite/core/radio';
import {audio} from 'src/audio';
import {warn} from 'src/helpers/warn';
import {clock} from 'src/platform/clock';

const SPEECH_MS = 3 * SECOND_MS;
/** Time enough for a Bluetooth microphone to connect. */
const OPENING_LIMIT_MS = 5 * SECOND_MS;

export type VoiceCheckStep =
  'opening' | 'recording' | 'playing' | 'played' | 'silent' | MicrophoneFault;

/** Records a few words and plays them back, by the same path as a call. Nothing leaves the phone. */
export function runVoiceCheck(name: string, onStep: (step: VoiceCheckStep) => void): Cancel {
  const packets: Uint8Array[] = [];
  let cancelled = false;
  let recording = true;
  let cancelTimer = clock.after(OPENING_LIMIT_MS, () => fail('unavailable'));
  let silence: Cancel | null = null;

  onStep('opening');
  const capture = audio.microphone.open(packet => {
    if (!recording || packets.push(packet) > 1) return;
    cancelTimer();
    cancelTimer = clock.after(SPEECH_MS, () => void playBack().catch(() => fail('silent')));
    onStep('recording');
  }, fail);

  async function stopRecording(): Promise<void> {
    recording = false;
    await capture.stop().catch(warn);
  }

  async function playBack(): Promise<void> {
    await stopRecording();
    if (cancelled) return;
    const playback = await audio.speaker.open(name);
    if (cancelled) return playback.abort();
    silence = () => playback.abort();
    for (const packet of packets) playback.play(packet, false);
    cancelTimer = clock.after(packets.length * PACKET_MS, () => {
      silence = null;
      playback.end();
      onStep(playback.wasAudible?.() === false ? 'silent' : 'played');
    });
    onStep('playing');
  }

  function fail(step: VoiceCheckStep): void {
    if (cancelled) return;
    cancel();
    onStep(step);
  }

  function cancel(): void {
    cancelled = true;
    cancelTimer();
    silence?.();
    if (recording) void stopRecording();
  }
  return cancel;
}
