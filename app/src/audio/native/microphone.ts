import {AudioRecorder} from 'react-native-audio-api';

import {
  type Cancel,
  type Capture,
  type Microphone,
  type MicrophoneFault,
  PACKET_SAMPLES,
  SAMPLE_RATE,
} from '@jobsite/core/radio';
import {warn} from 'src/helpers/warn';
import {askForMicrophone} from 'src/platform/microphoneAccess';

import {holdAudio} from './access';
import {Encoder} from './opus';

const FORMAT = {sampleRate: SAMPLE_RATE, bufferLength: PACKET_SAMPLES, channelCount: 1};

let sharedRecorder: AudioRecorder | undefined;
/** The recorder starts and stops on another thread, and one press must not overtake the last. */
let recorderWork = Promise.resolve();

function withRecorder(work: (recorder: AudioRecorder) => Promise<void>): Promise<void> {
  const done = recorderWork.then(() => work((sharedRecorder ??= new AudioRecorder())));
  recorderWork = done.catch(() => {});
  return done;
}

class PhoneCapture implements Capture {
  private readonly release: Cancel;
  private readonly allowed = askForMicrophone().then(access => access === 'granted');
  private encoder: Encoder | null = null;
  private granted = false;
  private stopping: Promise<void> | null = null;

  constructor(
    private onPacket: (packet: Uint8Array) => void,
    private readonly onFault: (fault: MicrophoneFault) => void,
  ) {
    this.release = holdAudio({kind: 'talk'}, granted => {
      if (!granted) return this.fail(this.granted ? 'interrupted' : 'unavailable');
      this.granted = true;
      withRecorder(recorder => this.record(recorder)).catch(() => this.fail('unavailable'));
    });
    void this.allowed.then(allowed => allowed || this.fail('denied'));
  }

  stop(): Promise<void> {
    return (this.stopping ??= withRecorder(recorder => this.finish(recorder))
      .catch(warn)
      .finally(this.release));
  }

  private async record(recorder: AudioRecorder): Promise<void> {
    if (!(await this.allowed) || this.stopping) return;
    const encoder = (this.encoder = new Encoder());
    recorder.onError(() => this.fail('interrupted'));
    recorder.onAudioReady(FORMAT, ({buffer}) => {
      try {
        this.send(encoder.encode(buffer.getChannelData(0)));
      } catch {
        this.fail('unavailable');
      }
    });
    const started = await recorder.start();
    if (started.status === 'error') throw new Error(started.message);
  }

  private async finish(recorder: AudioRecorder): Promise<void> {
    const {encoder} = this;
    if (!encoder) return;
    try {
      await recorder.stop();
      this.send(encoder.flush());
    } finally {
      recorder.clearOnAudioReady();
      recorder.clearOnError();
      encoder.close();
    }
  }

  private send(packets: Uint8Array[]): void {
    for (const packet of packets) this.onPacket(packet);
  }

  private fail(fault: MicrophoneFault): void {
    if (this.stopping) return;
    this.onPacket = () => {};
    void this.stop();
    this.onFault(fault);
  }
}

export const microphone: Microphone = {
  open: (onPacket, onFault) => new PhoneCapture(onPacket, onFault),
};
