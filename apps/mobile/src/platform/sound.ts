// For phones alone: a browser makes its own tones, with `@vqc/ui/chime`.
import {
  type AudioPlayer,
  type AudioSource,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';

const players = new Map<AudioSource, AudioPlayer>();

export async function playSound(sound: AudioSource): Promise<void> {
  // Until a mode is set, iOS mutes the sound with the ring switch and stops any music.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  const player = players.get(sound) ?? createAudioPlayer(sound);
  players.set(sound, player);
  await player.seekTo(0);
  player.play();
}
