import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Paths } from 'expo-file-system';

export { PermissionStatus } from 'expo';
export const { RecordingPresets } = jest.requireActual<typeof import('expo-audio')>(
  '../../node_modules/expo-audio/src/RecordingConstants',
);

type Status = 'undetermined' | 'granted' | 'denied';

const fresh = {
  permission: 'undetermined' as Status,
  /** What the maker answers when asked. */
  answer: 'granted' as Status,
  /** Another app holds the microphone. */
  busy: false,
  allowsRecording: false,
  recorder: null as AudioRecorder | null,
  player: null as AudioPlayer | null,
};

/** Steers and shows the phone's audio, which behaves as expo-audio's iOS source does. */
export const audio = { ...fresh, reset: (): void => void Object.assign(audio, fresh) };

class SharedObject {
  released = false;
  private readonly listeners = new Set<(event: object) => void>();

  addListener(_: string, listener: (event: object) => void): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit(event: object): void {
    this.listeners.forEach((listener) => listener(event));
  }

  release(): void {
    this.released = true;
  }

  protected use(): void {
    if (this.released) throw new Error('Cannot use shared object that was already released');
  }
}

class AudioRecorder extends SharedObject {
  uri = '';
  private state: 'idle' | 'prepared' | 'recording' | 'paused' | 'stopped' = 'idle';
  private seconds = 0;
  private limit = Infinity;

  constructor(private readonly options: { extension: string; isMeteringEnabled: boolean }) {
    super();
    audio.recorder = this;
  }

  async prepareToRecordAsync(): Promise<void> {
    if (audio.permission !== 'granted')
      throw new Error('Recording permission has not been granted');
    if (audio.busy) throw new Error('Failed to configure audio session');
    this.uri = `${Paths.cache.uri}ExpoAudio/recording-${randomUUID()}${this.options.extension}`;
    mkdirSync(dirname(fileURLToPath(this.uri)), { recursive: true });
    writeFileSync(fileURLToPath(this.uri), '');
    this.state = 'prepared';
  }

  record({ forDuration = Infinity } = {}): void {
    if (!audio.allowsRecording) throw new Error('Recording not allowed on iOS');
    this.limit = forDuration;
    this.state = 'recording';
  }

  getStatus(): object {
    this.use();
    return {
      isRecording: this.state === 'recording',
      durationMillis: this.state === 'stopped' ? 0 : this.seconds * 1000,
      metering: this.options.isMeteringEnabled ? -20 : undefined,
    };
  }

  /** The file can be played only once the recorder has stopped. */
  async stop(): Promise<void> {
    this.use();
    if (this.state !== 'recording' && this.state !== 'paused') return;
    this.state = 'stopped';
    writeFileSync(fileURLToPath(this.uri), `${this.seconds} s of sound`);
    this.emit({ isFinished: true, hasError: false, error: null, url: this.uri });
  }

  hear(seconds: number): void {
    this.seconds = Math.min(this.limit, this.seconds + seconds);
    if (this.seconds === this.limit) void this.stop();
  }

  /** A call pauses the recorder, and sends no event. */
  interrupt(): void {
    this.state = 'paused';
  }

  failToEncode(): void {
    this.state = 'stopped';
    this.emit({ isFinished: true, hasError: true, error: 'Encoding failed', url: null });
  }
}

class AudioPlayer extends SharedObject {
  playing = false;

  constructor(readonly uri: string) {
    super();
  }

  play(): void {
    this.use();
    this.playing = true;
  }

  pause(): void {
    this.use();
    this.playing = false;
  }

  remove(): void {
    this.use();
  }
}

export const AudioModule = { AudioRecorder };

export function createAudioPlayer({ uri }: { uri: string }): AudioPlayer {
  audio.player = new AudioPlayer(uri);
  return audio.player;
}

export async function setAudioModeAsync(mode: Record<string, boolean>): Promise<void> {
  if (mode.allowsRecording && !mode.playsInSilentMode) throw new Error('Impossible audio mode');
  audio.allowsRecording = mode.allowsRecording ?? false;
  if (!audio.allowsRecording && audio.recorder?.released === false) await audio.recorder.stop();
}

export async function getRecordingPermissionsAsync(): Promise<object> {
  const status = audio.permission;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export function requestRecordingPermissionsAsync(): Promise<object> {
  if (audio.permission === 'undetermined') audio.permission = audio.answer;
  return getRecordingPermissionsAsync();
}
