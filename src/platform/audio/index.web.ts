import { UserError } from '@/domain/errors';
import { incomingFile } from '../files/index.web';
import { BITS_PER_SECOND, PROGRESS_MS, SILENCE_DB, type Microphone, type Take } from './types';

// expo-audio is not used to record here. In browsers its permission check prompts, and its
// recorder loses the take when the microphone is unplugged.

async function openStream(): Promise<MediaStream | null> {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
  } catch (cause) {
    if (cause instanceof DOMException && cause.name === 'NotAllowedError') return null;
    throw new UserError('No microphone answered. Connect one and try again.', { cause });
  }
}

function close(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

function meterOn(stream: MediaStream, context: AudioContext): () => number {
  const analyser = context.createAnalyser();
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(stream).connect(analyser);
  return () => {
    analyser.getFloatTimeDomainData(samples);
    const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
    return Math.max(SILENCE_DB, 10 * Math.log10(power));
  };
}

function extensionOf(blob: Blob): string {
  if (blob.type.includes('mp4')) return 'm4a';
  return blob.type.includes('ogg') ? 'ogg' : 'webm';
}

export const microphone: Microphone = {
  isDenied: async () =>
    (await navigator.permissions.query({ name: 'microphone' })).state === 'denied',

  async allow() {
    const stream = await openStream();
    if (stream) close(stream);
    return stream !== null;
  },

  async record(maxSec, onProgress) {
    const stream = await openStream();
    if (!stream) return null;
    const recorder = new MediaRecorder(stream, { audioBitsPerSecond: BITS_PER_SECOND });
    const context = new AudioContext();
    const decibels = meterOn(stream, context);
    const started = performance.now();
    const elapsedSec = (): number => (performance.now() - started) / 1000;
    const timer = setInterval(() => {
      if (elapsedSec() >= maxSec) recorder.stop();
      else onProgress({ elapsedSec: elapsedSec(), decibels: decibels() });
    }, PROGRESS_MS);

    // This fires once, however the recording ends.
    const finished = new Promise<Take>((resolve) => {
      recorder.ondataavailable = ({ data }) => {
        clearInterval(timer);
        close(stream);
        void context.close();
        const file = incomingFile(data, `recording.${extensionOf(data)}`);
        resolve({ file, durationSec: elapsedSec() });
      };
    });
    recorder.start();
    return { finished, stop: () => recorder.stop() };
  },
};
