/** Runs in the page. It sends remote candidates through the shaper and observes WebRTC. */
/* global window, MediaStreamTrackProcessor */
(() => {
  const POLL_INTERVAL_MS = 15;
  const PLAYOUT_TIMEOUT_MS = 45_000;
  const DECIMATION_FACTOR = 4;
  const IP_AND_UDP_HEADER_BYTES = 28;
  /** Each connection with the counters of its latest `getStats`, which outlast `close`. */
  const connections = new Map();
  /** The same for each candidate pair that has been selected. */
  const selectedPairs = new Map();

  function recordSelectedPair(report) {
    const transport = [...report.values()].find(({ type }) => type === 'transport');
    const pair = report.get(transport?.selectedCandidatePairId);
    if (!pair) return;
    selectedPairs.set(pair.id, {
      totalRoundTripMs: pair.totalRoundTripTime * 1000,
      roundTripCount: pair.responsesReceived,
    });
  }

  function extractCounters(entries) {
    const findAudioEntry = (entryType) =>
      entries.find(({ type, kind }) => type === entryType && kind === 'audio');
    const transport = entries.find(({ type }) => type === 'transport');
    const inbound = findAudioEntry('inbound-rtp');
    const { bytesSent = 0, packetsSent = 0 } = transport ?? {};
    return {
      decodedSampleCount: inbound?.jitterBufferEmittedCount ?? 0,
      sampleCount: inbound?.totalSamplesReceived ?? 0,
      concealedSampleCount: inbound?.concealedSamples ?? 0,
      sentPacketCount: findAudioEntry('outbound-rtp')?.packetsSent ?? 0,
      sentWireBytes: bytesSent + packetsSent * IP_AND_UDP_HEADER_BYTES,
      decodedFrameCount: entries.reduce((sum, { framesDecoded = 0 }) => sum + framesDecoded, 0),
    };
  }

  window.RTCPeerConnection = class extends window.RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      connections.set(this, {});
    }

    async addIceCandidate({ candidate }) {
      const routedCandidate = await window.routeCandidate(candidate);
      if (routedCandidate === null) return;
      await super.addIceCandidate({ candidate: routedCandidate, sdpMLineIndex: 0 });
    }

    async getStats() {
      const report = await super.getStats();
      if (isOpen(this)) connections.set(this, extractCounters([...report.values()]));
      recordSelectedPair(report);
      return report;
    }
  };

  function isOpen(connection) {
    return connection.signalingState !== 'closed';
  }

  function waitForNextPoll() {
    return new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }

  /** Returns each counter's sum over all connections of the page. */
  async function readCounters() {
    const openConnections = [...connections.keys()].filter(isOpen);
    await Promise.all(openConnections.map((connection) => connection.getStats()));
    const totals = { ...extractCounters([]), totalRoundTripMs: 0, roundTripCount: 0 };
    for (const counters of [...connections.values(), ...selectedPairs.values()]) {
      for (const [name, value] of Object.entries(counters)) totals[name] += value;
    }
    return { ...totals, connectionCount: connections.size, timeMs: Date.now() };
  }

  /** Returns the wall time at which a connection from `firstIndex` on is first seen playing audio. */
  async function waitForPlayout(firstIndex) {
    const isPlaying = ({ decodedSampleCount }) => decodedSampleCount > 0;
    const deadlineMs = Date.now() + PLAYOUT_TIMEOUT_MS;
    while (![...connections.values()].slice(firstIndex).some(isPlaying)) {
      if (Date.now() > deadlineMs) throw new Error(`No audio within ${PLAYOUT_TIMEOUT_MS} ms`);
      await waitForNextPoll();
      await readCounters();
    }
    return Date.now();
  }

  /** Follows `getTrack` across replacements of the track. */
  async function* readAudioFrames(getTrack) {
    for (;;) {
      const track = getTrack();
      if (track) yield* new MediaStreamTrackProcessor({ track, maxBufferSize: 3000 }).readable;
      await waitForNextPoll();
    }
  }

  /** `inputOffset` counts the input samples before `input`. Those past `output`'s end are dropped. */
  function addDecimatedSamples(output, input, inputOffset) {
    for (let index = 0; index < input.length; index += 1) {
      output[Math.floor((inputOffset + index) / DECIMATION_FACTOR)] +=
        input[index] / DECIMATION_FACTOR;
    }
  }

  /** Returns `durationSeconds` of audio as mono samples at a reduced rate. */
  async function captureAudio(getTrack, durationSeconds) {
    let samples;
    let inputOffset = 0;
    for await (const frame of readAudioFrames(getTrack)) {
      const sampleRate = frame.sampleRate / DECIMATION_FACTOR;
      const input = new Float32Array(frame.numberOfFrames);
      frame.copyTo(input, { planeIndex: 0, format: 'f32-planar' });
      frame.close();
      samples ??= new Float32Array(sampleRate * durationSeconds);
      addDecimatedSamples(samples, input, inputOffset);
      inputOffset += input.length;
      if (inputOffset >= samples.length * DECIMATION_FACTOR) return { sampleRate, samples };
    }
  }

  window.webRtcProbe = { readCounters, waitForPlayout, captureAudio };
})();
