import type { CallAudio } from '@/platform/CallAudio';

interface Note {
  frequencyHz: number;
  startSeconds: number;
  durationSeconds: number;
}

interface Tone {
  notes: Note[];
  periodSeconds: number;
  gain: number;
}

const RINGTONE: Tone = {
  notes: [659, 784, 1047, 784, 659, 784, 1047].map((frequencyHz, index) => ({
    frequencyHz,
    startSeconds: index * 0.22,
    durationSeconds: 0.2,
  })),
  periodSeconds: 3,
  gain: 0.4,
};
/** Ringback and busy follow the European telephone cadences. */
const RINGBACK: Tone = {
  notes: [{ frequencyHz: 425, startSeconds: 0, durationSeconds: 1 }],
  periodSeconds: 5,
  gain: 0.15,
};
const BUSY_TONE: Tone = {
  notes: [0, 1, 2].map((startSeconds) => ({
    frequencyHz: 425,
    startSeconds,
    durationSeconds: 0.5,
  })),
  periodSeconds: 3,
  gain: 0.15,
};
/** Each note fades in and out, because an abrupt edge is heard as a click. */
const FADE_SECONDS = 0.02;

function renderTone(context: AudioContext, { notes, periodSeconds, gain }: Tone): AudioBuffer {
  const { sampleRate } = context;
  const buffer = context.createBuffer(1, periodSeconds * sampleRate, sampleRate);
  for (const { frequencyHz, startSeconds, durationSeconds } of notes) {
    const samples = Float32Array.from({ length: durationSeconds * sampleRate }, (_, index) => {
      const seconds = index / sampleRate;
      const envelope = Math.min(seconds, durationSeconds - seconds, FADE_SECONDS) / FADE_SECONDS;
      return gain * envelope * Math.sin(2 * Math.PI * frequencyHz * seconds);
    });
    buffer.copyToChannel(samples, 0, startSeconds * sampleRate);
  }
  return buffer;
}

/** Synthesises the tones. A browser has no call mode or earpiece, so there is nothing to route. */
export function createBrowserCallAudio(): CallAudio {
  let activeContext: AudioContext | undefined;

  function stopTone(): void {
    void activeContext?.close();
    activeContext = undefined;
  }

  function playTone(tone: Tone, { loop }: { loop: boolean }): void {
    stopTone();
    const context = new AudioContext();
    const source = new AudioBufferSourceNode(context, { loop, buffer: renderTone(context, tone) });
    source.onended = () => {
      if (activeContext === context) stopTone();
    };
    source.connect(context.destination);
    source.start();
    activeContext = context;
  }

  return {
    startRingtone: () => playTone(RINGTONE, { loop: true }),
    stopRingtone: stopTone,
    startSession: stopTone,
    stopSession({ playsBusyTone }) {
      if (playsBusyTone) playTone(BUSY_TONE, { loop: false });
    },
    requestHeadsetAccess: () => Promise.resolve(false),
    startRingback: () => playTone(RINGBACK, { loop: true }),
    stopRingback: stopTone,
    setSpeakerOn() {},
    subscribeToHeadset: () => () => {},
  };
}
