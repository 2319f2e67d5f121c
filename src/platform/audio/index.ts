import {
  AudioModule,
  getRecordingPermissionsAsync,
  PermissionStatus,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
} from 'expo-audio';
import { AppState, Linking, Platform } from 'react-native';
import { UserError } from '@/domain/errors';
import { incomingFile } from '../files';
import {
  BITS_PER_SECOND,
  PROGRESS_MS,
  SILENCE_DB,
  type Microphone,
  type Progress,
  type Recording,
  type Take,
} from './types';

const { extension, sampleRate, ios, android } = RecordingPresets.HIGH_QUALITY;

// The native constructor takes the host's own options flattened into the common ones.
const OPTIONS = {
  extension,
  sampleRate,
  numberOfChannels: 1,
  bitRate: BITS_PER_SECOND,
  isMeteringEnabled: true,
  ...(Platform.OS === 'ios' ? ios : android),
};

function allowRecording(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

async function release(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  await allowRecording(false);
}

function follow(recorder: AudioRecorder, onProgress: (progress: Progress) => void): Recording {
  // A reset of iOS's media services points the recorder at a new file.
  const { uri } = recorder;
  let durationSec = 0;
  let broken = false;
  let end: () => void;
  const ended = new Promise<void>((resolve) => (end = resolve));

  // A call only pauses the recorder, and sends no event. A stopped one reports no duration.
  function poll(): void {
    const status = recorder.getStatus();
    durationSec = Math.max(durationSec, status.durationMillis / 1000);
    if (!status.isRecording) return end();
    onProgress({ elapsedSec: durationSec, decibels: status.metering ?? SILENCE_DB });
  }
  const timer = setInterval(poll, PROGRESS_MS);
  const subscriptions = [
    // A paused file has no index yet, and the system may end a background app at any time.
    AppState.addEventListener('change', (state) => state === 'background' && end()),
    recorder.addListener('recordingStatusUpdate', (status) => {
      broken ||= status.url === null;
      end();
    }),
  ];

  async function finish(): Promise<Take> {
    clearInterval(timer);
    try {
      poll();
      await recorder.stop();
    } finally {
      subscriptions.forEach((subscription) => subscription.remove());
      await release(recorder);
    }
    const file = uri ? incomingFile(uri, `recording${extension}`) : null;
    if (file && !broken) return { file, durationSec };
    file?.discard();
    throw new UserError('The phone could not finish that recording. Please record it again.');
  }
  return { finished: ended.then(finish), stop: () => end() };
}

export const microphone: Microphone = {
  isDenied: async () => (await getRecordingPermissionsAsync()).status === PermissionStatus.DENIED,

  async allow() {
    if ((await getRecordingPermissionsAsync()).canAskAgain) {
      return (await requestRecordingPermissionsAsync()).granted;
    }
    await Linking.openSettings();
    return false;
  },

  async record(maxSec, onProgress) {
    if (!(await requestRecordingPermissionsAsync()).granted) return null;
    const recorder = new AudioModule.AudioRecorder(OPTIONS);
    try {
      // iOS hands the permission to record only to recorders that already exist.
      await allowRecording(true);
      await recorder.prepareToRecordAsync();
      recorder.record({ forDuration: maxSec });
    } catch (cause) {
      await release(recorder);
      throw new UserError('The microphone is busy. End any call and try again.', { cause });
    }
    return follow(recorder, onProgress);
  },
};
