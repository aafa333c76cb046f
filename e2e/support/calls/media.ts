/** Measurements of the media in a page, through pageProbe.js. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import type { AudioCapture } from './speechSimilarity';
import type { Side, UdpShaper } from './UdpShaper';

/** Applies to the connections that `page` creates from now on, until it reloads. */
export async function installProbe(page: Page, shaper: UdpShaper, side: Side) {
  // Without it, the headless shell gathers no loopback candidate for the shaper.
  await page.context().grantPermissions(['microphone']);
  await page.exposeFunction('routeCandidate', (candidate) =>
    shaper.routeCandidate(side, candidate),
  );
  await page.evaluate(readFileSync(path.join(__dirname, 'pageProbe.js'), 'utf8'));
}

export function readCounters(page: Page): Promise<Record<string, number>> {
  return page.evaluate(() => window.webRtcProbe.readCounters());
}

export async function waitForIncrease(page: Page, counterName: string) {
  const start = await readCounters(page);
  await expect
    .poll(async () => (await readCounters(page))[counterName], {
      message: counterName,
      timeout: 45_000,
    })
    .toBeGreaterThan(start[counterName]);
}

/** Returns a function that summarises the audio since this call. */
export async function startQualityMeasurement(page: Page) {
  const start = await readCounters(page);
  return async () => {
    const end = await readCounters(page);
    const getIncrease = (counterName: string) => end[counterName] - start[counterName];
    return {
      concealedRatio: getIncrease('concealedSampleCount') / getIncrease('sampleCount'),
      meanRoundTripMs: getIncrease('totalRoundTripMs') / getIncrease('roundTripCount'),
      wireKbps: (getIncrease('sentWireBytes') * 8) / getIncrease('timeMs'),
      packetTimeMs: getIncrease('timeMs') / getIncrease('sentPacketCount'),
    };
  };
}

export function captureCallAudio(
  page: Page,
  tracksName: 'localTracks' | 'remoteTracks',
  durationSeconds: number,
): Promise<AudioCapture> {
  return page.evaluate(
    ([tracksName, durationSeconds]) => {
      const { account } = window.previewPhone.services.startup.store.getState();
      const getTrack = () => account.calls.store.getState().call[tracksName].microphone?.source;
      return window.webRtcProbe.captureAudio(getTrack, durationSeconds);
    },
    [tracksName, durationSeconds],
  );
}
