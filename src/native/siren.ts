import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { SOUND_ASSETS } from '../../assets/sounds';
import { isLoopingSound, type Sound } from '../domain/anchor/alarmPatterns';
import type { AlarmPort } from '../ports/alarm';
import type { ClockPort } from '../ports/clock';
import type { LoggerPort } from '../ports/logger';

/** A player that has met an error ignores `play`, so one that stays silent this long is replaced. */
const PLAYBACK_TIMEOUT_MS = 5000;

/** An omitted field reverts to its default. Only a session that mixes can start in the background. */
const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'mixWithOthers',
} as const;

export function createSiren(clock: ClockPort, logger: LoggerPort): AlarmPort['setSound'] {
  let loaded: { sound: Sound; player: AudioPlayer; playingAtMs: number } | null = null;

  function loadPlayer(sound: Sound) {
    const player = createAudioPlayer(SOUND_ASSETS[sound], { keepAudioSessionActive: true });
    player.loop = isLoopingSound(sound);
    return { sound, player, playingAtMs: clock.monoMs() };
  }

  function releasePlayer(): void {
    const player = loaded?.player;
    loaded = null;
    player?.pause();
    player?.remove();
    player?.release();
  }

  const startPlayer = async () => loaded?.player.play();

  return async (sound) => {
    if (loaded?.sound === sound && loaded.player.playing) {
      loaded.playingAtMs = clock.monoMs();
      // react-native-volume-manager sets the Ambient session category when its iOS module
      // initialises, which can be after playback starts. `playing` then stays true while the
      // silent switch mutes the output.
      if (Platform.OS === 'ios') await setAudioModeAsync(AUDIO_MODE);
      return;
    }
    if (loaded?.sound !== sound || clock.monoMs() - loaded.playingAtMs >= PLAYBACK_TIMEOUT_MS)
      releasePlayer();
    if (!sound) return;

    loaded ??= loadPlayer(sound);
    // First in whatever mode there is, in case setting ours fails or hangs.
    startPlayer().catch(logger.createErrorHandler('alarm', 'play before setting audio mode'));
    await setAudioModeAsync(AUDIO_MODE);
    await startPlayer();
  };
}
