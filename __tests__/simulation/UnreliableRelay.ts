import { peekFrame } from '@/crypto/frame';
import type { Envelope } from '@/models/envelope';

import { ACCOUNTS, getInboxPath } from '../../functions/src/collections';
import type { World } from './World';

/** Watches every inbox of the fake server, and delays or repeats envelopes. */
export class UnreliableRelay {
  /** Every envelope that the server has accepted, by id. */
  readonly envelopes = new Map<string, Envelope>();
  /** Each of the next envelopes is withheld for one of these delays. 0 lets it pass. */
  plannedDelaysMs: number[] = [];
  private readonly withheldEnvelopes = new Set<Envelope>();
  private readonly watchedIds = new Set<string>();
  private duplicateCount = 0;

  constructor(private readonly world: World) {
    world.server.documents.subscribe(ACCOUNTS, () => this.watchNewInboxes());
  }

  repeatEnvelope(envelope: Envelope) {
    const { report, server } = this.world;
    const isWaiting = server.documents.get(getInboxPath(envelope.to), envelope.id) !== null;
    this.duplicateCount += 1;
    const documentId = isWaiting ? `duplicate-${this.duplicateCount}` : envelope.id;
    report.countEvent(`fault: envelope ${isWaiting ? 'duplicated' : 'replayed after deletion'}`);
    report.addLogLine(`relay repeats ${this.describeEnvelope(envelope)}`);
    server.insertInboxDocument(envelope.to, documentId, envelope);
  }

  clearFaults() {
    this.plannedDelaysMs = [];
    for (const envelope of this.withheldEnvelopes) this.releaseEnvelope(envelope);
  }

  private watchNewInboxes() {
    const { server } = this.world;
    for (const { id } of server.documents.query(ACCOUNTS)) {
      if (this.watchedIds.has(id)) continue;
      this.watchedIds.add(id);
      server.documents.subscribe(getInboxPath(id), () => {
        const envelope = server.listEnvelopes(id).find((stored) => !this.envelopes.has(stored.id));
        if (envelope) this.handleNewEnvelope(envelope);
      });
    }
  }

  private handleNewEnvelope(envelope: Envelope) {
    const { clock, report, server } = this.world;
    this.envelopes.set(envelope.id, envelope);
    const delayMs = this.plannedDelaysMs.shift();
    report.addLogLine(`relay ${delayMs ? 'withholds' : 'has'} ${this.describeEnvelope(envelope)}`);
    if (delayMs) {
      this.withheldEnvelopes.add(envelope);
      server.deleteInboxDocument(envelope.to, envelope.id);
      clock.startTimer(delayMs, () => this.releaseEnvelope(envelope));
      return;
    }
    const hasSameRoute = ({ from, to }) => from === envelope.from && to === envelope.to;
    if ([...this.withheldEnvelopes].some(hasSameRoute)) {
      report.countEvent('fault: envelope out of order');
    }
  }

  private releaseEnvelope(envelope: Envelope) {
    if (!this.withheldEnvelopes.delete(envelope)) return;
    this.world.report.addLogLine(`relay releases ${this.describeEnvelope(envelope)}`);
    this.world.server.insertInboxDocument(envelope.to, envelope.id, envelope);
  }

  private describeEnvelope({ from, to, ts, ct }: Envelope) {
    const { type, sessionId, bundleId } = peekFrame(ct);
    const route = `${this.world.getName(from)}>${this.world.getName(to)}`;
    return `${route} ts ${ts} ${type} ${(sessionId ?? bundleId ?? '').slice(0, 4)}`;
  }
}
