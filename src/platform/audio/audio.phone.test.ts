import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { AppState, Linking } from 'react-native';
import { audio } from '../../../test/stand-ins/expo-audio';
import { microphone } from '.';
import { play } from './playback';
import { PROGRESS_MS, type Recording } from './types';

beforeEach(() => {
  audio.reset();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

async function recordFor(seconds: number, onProgress = jest.fn()) {
  const recording = await microphone.record(300, onProgress);
  audio.recorder!.hear(seconds);
  jest.advanceTimersByTime(PROGRESS_MS);
  return recording!;
}

const leaveApp = () => jest.mocked(AppState.addEventListener).mock.lastCall![1]('background');

test.each<[string, (recording: Recording) => void, string]>([
  ['the maker stops it', (recording) => recording.stop(), '299.9 s of sound'],
  ['a call comes in', () => audio.recorder!.interrupt(), '299.9 s of sound'],
  ['the app is left', leaveApp, '299.9 s of sound'],
  ['five minutes are up', () => audio.recorder!.hear(60), '300 s of sound'],
])('keeps what was recorded when %s', async (_, end, content) => {
  const onProgress = jest.fn();
  const recording = await recordFor(299.9, onProgress);
  expect(onProgress).toHaveBeenCalledWith({ elapsedSec: 299.9, decibels: -20 });

  end(recording);
  jest.advanceTimersByTime(PROGRESS_MS);
  const { file, durationSec } = await recording.finished;

  expect(durationSec).toBeCloseTo(300, 0);
  expect(file.name).toBe('recording.m4a');
  expect(readFileSync(fileURLToPath(file.body as string), 'utf8')).toBe(content);
  expect(audio).toMatchObject({ allowsRecording: false, recorder: { released: true } });
});

test('reports a recording that the system broke, and leaves no file', async () => {
  const recording = await recordFor(3);
  audio.recorder!.failToEncode();
  await expect(recording.finished).rejects.toThrow('could not finish');
  expect(existsSync(fileURLToPath(audio.recorder!.uri))).toBe(false);
});

test('explains a busy microphone, and lets go of it', async () => {
  audio.busy = true;
  await expect(microphone.record(300, jest.fn())).rejects.toThrow('busy');
  expect(audio).toMatchObject({ allowsRecording: false, recorder: { released: true } });
});

test('prompts only to record, and sends a maker who refused to the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  audio.answer = 'denied';
  expect(await microphone.isDenied()).toBe(false);
  expect(audio.permission).toBe('undetermined');

  expect(await microphone.record(300, jest.fn())).toBeNull();
  expect(await microphone.isDenied()).toBe(true);
  expect(await microphone.allow()).toBe(false);
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('plays one file at a time, and reports each end once', async () => {
  const recording = await recordFor(3);
  recording.stop();
  const { file } = await recording.finished;
  const first = { onProgress: jest.fn(), onEnd: jest.fn() };
  const second = { onProgress: jest.fn(), onEnd: jest.fn() };

  const stopFirst = await play(file, first);
  const firstPlayer = audio.player;
  await play(file, second);
  stopFirst();
  expect(first.onEnd.mock.calls).toEqual([[false]]);
  expect(firstPlayer).toMatchObject({ playing: false, released: true });
  expect(audio.player).toMatchObject({ playing: true, uri: file.body });

  audio.player!.emit({ currentTime: 1.5 });
  audio.player!.emit({ error: 'Cannot open' });
  expect(second.onProgress.mock.calls).toEqual([[1.5]]);
  expect(second.onEnd.mock.calls).toEqual([[true]]);
});
