declare global {
  interface Navigator {
    /** Only Safari has one. */
    audioSession?: { type: 'auto' | 'playback' };
  }
}

const NOTE_SECONDS = 0.18;
const LATEST_CHIME_MS = 2000;

let speaker: AudioContext | undefined;

/** Plays notes in a browser; 0 is a rest. With no notes, during a tap, it unlocks sound for later. */
export async function chime(notesHz: number[], type: OscillatorType = 'triangle'): Promise<void> {
  // An iPhone's mute switch silences any other kind. This one stops music, so it waits for a note.
  if (navigator.audioSession && notesHz.length > 0) navigator.audioSession.type = 'playback';
  speaker ??= new AudioContext();
  const dueAt = Date.now();
  // On a page that was never tapped this waits for the first tap, which may be far too late.
  await speaker.resume();
  if (Date.now() - dueAt > LATEST_CHIME_MS) return;

  for (const [index, frequency] of notesHz.entries()) {
    const start = speaker.currentTime + index * NOTE_SECONDS;
    const note = new OscillatorNode(speaker, { type, frequency });
    const volume = new GainNode(speaker);
    volume.gain.setValueAtTime(0.8, start).linearRampToValueAtTime(0, start + NOTE_SECONDS);
    note.connect(volume).connect(speaker.destination);
    note.start(start);
    note.stop(start + NOTE_SECONDS);
  }
}
