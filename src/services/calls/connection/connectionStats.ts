import type { CallPath } from '@/models/call';
import type { StatsEntry } from '@/platform/WebRtc';

/** The counts are cumulative. Packets and samples are those of the received audio. */
export interface ConnectionStats {
  path: CallPath | null;
  /** The latest ICE connectivity check. */
  roundTripTimeMs: number | null;
  roundTripCount: number;
  packetCount: number;
  sampleCount: number;
  concealedSampleCount: number;
  decodedFrameCount: number;
}

/** A relay behind a NAT yields a local `prflx` candidate, which keeps its `relayProtocol`. */
function isRelayCandidate(candidate: StatsEntry | undefined): boolean {
  return candidate?.candidateType === 'relay' || candidate?.relayProtocol !== undefined;
}

export function summarizeStats(entries: StatsEntry[]): ConnectionStats {
  const findEntry = (id?: string): StatsEntry | undefined =>
    entries.find((entry) => entry.id === id);
  const transport = entries.find(({ type }) => type === 'transport');
  const pair = findEntry(transport?.selectedCandidatePairId);
  const candidates = [findEntry(pair?.localCandidateId), findEntry(pair?.remoteCandidateId)];
  const path = candidates.some(isRelayCandidate) ? 'relayed' : 'direct';
  const roundTripSeconds = pair?.currentRoundTripTime;
  const audio = entries.find(({ type, kind }) => type === 'inbound-rtp' && kind === 'audio');
  return {
    path: pair ? path : null,
    roundTripTimeMs: roundTripSeconds === undefined ? null : roundTripSeconds * 1000,
    roundTripCount: pair?.responsesReceived ?? 0,
    packetCount: audio?.packetsReceived ?? 0,
    sampleCount: audio?.totalSamplesReceived ?? 0,
    concealedSampleCount: audio?.concealedSamples ?? 0,
    decodedFrameCount: entries.reduce((sum, { framesDecoded = 0 }) => sum + framesDecoded, 0),
  };
}
