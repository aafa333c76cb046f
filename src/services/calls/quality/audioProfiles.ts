/** How the microphone is encoded. Every profile is constant-bitrate Opus. */
export interface AudioProfile {
  /** Bits per second, before redundancy and headers. */
  bitrate: number;
  packetTimeMs: number;
  /** RED (RFC 2198): each packet also carries the previous one. */
  hasRedundancy: boolean;
}

/** For voice and video calls. At this bitrate Opus uses its in-band FEC. */
export const STANDARD_AUDIO: AudioProfile = {
  bitrate: 32_000,
  packetTimeMs: 40,
  hasRedundancy: false,
};

function defineEconomyProfile(bitrate: number, hasRedundancy: boolean): AudioProfile {
  // Headers dominate at these bitrates, so packets are as long as Opus allows.
  return { bitrate, packetTimeMs: 120, hasRedundancy };
}

/** Fits a 20 kbps link. */
export const INITIAL_ECONOMY_AUDIO = defineEconomyProfile(7_000, true);
export const LOWEST_REDUNDANT_AUDIO = defineEconomyProfile(6_000, true);
export const LOWEST_ECONOMY_AUDIO = defineEconomyProfile(6_000, false);

/** In descending order of wire rate: about 25, 21, 19, 17, 12 and 10 kbps. */
export const ECONOMY_AUDIO_LEVELS: readonly AudioProfile[] = [
  defineEconomyProfile(10_000, true),
  defineEconomyProfile(8_000, true),
  INITIAL_ECONOMY_AUDIO,
  LOWEST_REDUNDANT_AUDIO,
  defineEconomyProfile(8_000, false),
  LOWEST_ECONOMY_AUDIO,
];
