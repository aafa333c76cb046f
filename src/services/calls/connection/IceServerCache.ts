import type { IceServers } from '@/models/iceServers';
import type { IceServer } from '@/platform/WebRtc';
import type { CallDependencies } from '@/services/calls/CallDependencies';
import { withTimeout } from '@/services/scheduling/withTimeout';

const REQUEST_TIMEOUT_MS = 10_000;

/** The relay's addresses and credentials. A call goes ahead without them if the request fails. */
export class IceServerCache {
  private servers: IceServers | null = null;
  private request: Promise<void> | null = null;
  private hasRequestFailed = false;

  constructor(private readonly dependencies: CallDependencies) {}

  /** Every call begins with this, so that its credentials are new. */
  refreshServers(): void {
    this.request ??= this.fetchServers();
  }

  /** STUN addresses do not expire, so only the first call after launch waits for the server. */
  async getDirectServers(): Promise<IceServer[]> {
    if (!this.servers) await this.request;
    return this.servers?.stunServers ?? [];
  }

  async getAllServers(): Promise<IceServer[]> {
    if (this.hasRequestFailed) this.refreshServers();
    await this.request;
    return this.servers ? [...this.servers.stunServers, ...this.servers.turnServers] : [];
  }

  private async fetchServers(): Promise<void> {
    const { backend, clock, crashLog } = this.dependencies;
    try {
      this.servers = await withTimeout(clock, REQUEST_TIMEOUT_MS, backend.calls.getIceServers());
      this.hasRequestFailed = false;
    } catch (error) {
      this.hasRequestFailed = true;
      crashLog.recordError('calls.getIceServers', error);
    } finally {
      this.request = null;
    }
  }
}
