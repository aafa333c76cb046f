import type { IceServers } from '@/models/iceServers';
import type { IceServer } from '@/platform/WebRtc';
import type { CallDependencies } from '@/services/calls/CallDependencies';
import { defineRecord, READ_AS_ABSENT } from '@/storage/recordKeys';

/** The phone does not ring during this wait, and the next connection also tries a direct path. */
const STUN_TIMEOUT_MS = 1_000;
/** A connection that starts without credentials can still use the other side's relay. */
const TURN_TIMEOUT_MS = 5_000;
/** Half of their lifetime, so that they outlast the call. */
const MAX_CREDENTIAL_AGE_MS = 12 * 60 * 60 * 1000;

/** From the last response. TURN credentials are never stored. */
const stunServersRecord = defineRecord<IceServers['stunServers']>('stunServers', READ_AS_ABSENT);

/** The relay's addresses and credentials. A call never waits long for them. */
export class IceServerCache {
  private servers: IceServers | null = null;
  private fetchedAt = -Infinity;
  private request: Promise<void> | null = null;
  private wereCredentialsMissing = false;

  constructor(
    private readonly dependencies: CallDependencies,
    /** Credentials arrived after `getAllServers` had resolved without them. */
    private readonly onLateCredentials: () => void,
  ) {}

  /** Every call begins with this. */
  refreshServers(): void {
    this.request ??= this.fetchServers();
  }

  /** STUN addresses do not expire, so only the first call of an installation waits for them. */
  async getDirectServers(): Promise<IceServer[]> {
    if (!(await this.readStunServers())) await this.waitForResponse(STUN_TIMEOUT_MS);
    return (await this.readStunServers()) ?? [];
  }

  async getAllServers(): Promise<IceServer[]> {
    if (!this.hasValidCredentials()) {
      this.refreshServers();
      await this.waitForResponse(TURN_TIMEOUT_MS);
    }
    const { stunServers = [], turnServers = [] } = this.servers ?? {};
    if (this.hasValidCredentials()) return [...stunServers, ...turnServers];
    this.wereCredentialsMissing = true;
    return (await this.readStunServers()) ?? [];
  }

  private async readStunServers(): Promise<IceServer[] | undefined> {
    return this.servers?.stunServers ?? this.dependencies.database.get(stunServersRecord);
  }

  private storeStunServers({ stunServers }: IceServers): void {
    const { crashLog, database } = this.dependencies;
    crashLog.runInBackground(
      'calls.storeStunServers',
      database.runTransaction((transaction) => transaction.set(stunServersRecord, stunServers)),
    );
  }

  private hasValidCredentials(): boolean {
    const ageMs = this.dependencies.clock.getWallTimeMs() - this.fetchedAt;
    return ageMs >= 0 && ageMs < MAX_CREDENTIAL_AGE_MS;
  }

  /** Resolves after `timeoutMs` at the latest. The request continues. */
  private waitForResponse(timeoutMs: number): Promise<void> {
    return new Promise((resolve) => {
      const cancelTimer = this.dependencies.clock.startTimer(timeoutMs, resolve);
      void Promise.resolve(this.request).then(cancelTimer).then(resolve);
    });
  }

  private async fetchServers(): Promise<void> {
    const { backend, clock, crashLog } = this.dependencies;
    try {
      this.servers = await backend.calls.getIceServers();
      this.fetchedAt = clock.getWallTimeMs();
      this.storeStunServers(this.servers);
      if (this.wereCredentialsMissing) this.onLateCredentials();
      this.wereCredentialsMissing = false;
    } catch (error) {
      crashLog.recordError('calls.getIceServers', error);
    } finally {
      this.request = null;
    }
  }
}
