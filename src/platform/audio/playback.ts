import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { linkTo } from '../files';
import type { LocalFile } from '../files/types';

export interface PlaybackListener {
  onProgress(positionSec: number): void;
  /** Called once, when it ends for any reason. */
  onEnd(failed: boolean): void;
}

let stopCurrent: (() => void) | null = null;

export function stopPlayback(): void {
  stopCurrent?.();
}

/** Plays a file from its start, in place of whatever was playing. Returns a way to stop it. */
export async function play(file: LocalFile, listener: PlaybackListener): Promise<() => void> {
  await setAudioModeAsync({ playsInSilentMode: true });
  stopPlayback();
  const link = linkTo(file);
  const player = createAudioPlayer({ uri: link.uri }, { updateInterval: 200 });
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error || status.didJustFinish) end(Boolean(status.error));
    else listener.onProgress(status.currentTime);
  });

  function end(failed: boolean): void {
    if (stopCurrent !== stop) return;
    stopCurrent = null;
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
    link.release();
    listener.onEnd(failed);
  }
  const stop = (): void => end(false);
  stopCurrent = stop;
  player.play();
  return stop;
}
