/* global AudioWorkletProcessor, registerProcessor */

/** Runs on the audio thread, and posts the microphone's samples one packet's worth at a time. */
class MicrophoneProcessor extends AudioWorkletProcessor {
  constructor({processorOptions}) {
    super();
    this.samples = new Float32Array(processorOptions.packetSamples);
    this.filled = 0;
    this.open = true;
    this.port.onmessage = () => (this.open = false);
  }

  process([[channel = []]]) {
    for (const sample of channel) {
      this.samples[this.filled++] = sample;
      if (this.filled < this.samples.length) continue;
      this.port.postMessage(this.samples);
      this.filled = 0;
    }
    return this.open;
  }
}

registerProcessor('microphone', MicrophoneProcessor);
