import { AppError } from '@/models/AppError';
import type { CallMode } from '@/models/call';
import { SerialQueue } from '@/models/SerialQueue';
import type { CameraFacing, MediaTrack } from '@/platform/MediaTrack';
import { TRACK_SLOTS, type TrackSlot } from '@/platform/WebRtc';

import type { CallDependencies } from './CallDependencies';
import type { CallStateMachine } from './CallStateMachine';

/** Opens and releases the capture devices of one call, and publishes their tracks in it. */
export class LocalMedia {
  private readonly cameraQueue = new SerialQueue();

  constructor(
    private readonly dependencies: CallDependencies,
    private readonly machine: CallStateMachine,
    private readonly onCameraOpened: () => void,
  ) {}

  /** Publish the call's state first: its observers start the audio session that capture needs. */
  async openMicrophone(): Promise<void> {
    const track = await this.dependencies.webRtc.openMicrophone();
    track.setEnabled(!this.machine.call.local.isMuted);
    this.setTrack('microphone', track);
  }

  setMuted(isMuted: boolean): void {
    const { local, localTracks } = this.machine.call;
    localTracks.microphone?.setEnabled(!isMuted);
    this.machine.updateCall({ local: { ...local, isMuted } });
  }

  async setCameraOn(isCameraOn: boolean): Promise<void> {
    if (!isCameraOn) return this.closeCamera();
    this.setCameraRequested(true);
    await this.cameraQueue.runTask(async () => {
      const { cameraFacing, localTracks } = this.machine.call;
      if (!localTracks.camera) await this.openCamera(cameraFacing);
    });
  }

  switchCamera(): Promise<void> {
    return this.cameraQueue.runTask(async () => {
      const { cameraFacing, localTracks } = this.machine.call;
      if (!localTracks.camera) return;
      // Many phones cannot have both cameras open.
      this.setTrack('camera', null);
      await this.openCamera(cameraFacing === 'front' ? 'back' : 'front');
    });
  }

  setScreenTrack(track: MediaTrack | null): void {
    if (this.machine.call.mode === 'economy') return track?.release();
    this.setTrack('screen', track);
  }

  /** Releases the video tracks that `mode` does not allow. */
  restrictToMode(mode: CallMode): void {
    if (mode !== 'video') this.closeCamera();
    if (mode === 'economy') this.setTrack('screen', null);
  }

  releaseTracks(): void {
    for (const slot of TRACK_SLOTS) this.machine.call.localTracks[slot]?.release();
  }

  private async openCamera(cameraFacing: CameraFacing): Promise<void> {
    if (!this.machine.call.isCameraRequested) return;
    const { crashLog, webRtc } = this.dependencies;
    let track: MediaTrack;
    try {
      track = await webRtc.openCamera(cameraFacing);
    } catch (cause) {
      // The user is not told about a request that has been cancelled.
      if (!this.machine.call.isCameraRequested) {
        return crashLog.recordError('calls.openCamera', cause);
      }
      this.setCameraRequested(false);
      throw new AppError('camera_unavailable', `openCamera(${cameraFacing}) failed`, { cause });
    }
    if (!this.machine.call.isCameraRequested) return track.release();
    this.onCameraOpened();
    this.machine.updateCall({ cameraFacing });
    this.setTrack('camera', track);
  }

  private closeCamera(): void {
    this.setCameraRequested(false);
    this.setTrack('camera', null);
  }

  private setCameraRequested(isCameraRequested: boolean): void {
    if (this.machine.call.isCameraRequested === isCameraRequested) return;
    this.machine.updateCall({ isCameraRequested });
  }

  private setTrack(slot: TrackSlot, track: MediaTrack | null): void {
    if (this.machine.isFinished) return track?.release();
    const { local, localTracks } = this.machine.call;
    if (localTracks[slot] === track) return;
    this.machine.updateCall({
      localTracks: { ...localTracks, [slot]: track },
      ...(slot === 'camera' && { local: { ...local, isCameraOn: track !== null } }),
    });
    localTracks[slot]?.release();
  }
}
