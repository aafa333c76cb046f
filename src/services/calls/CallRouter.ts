import { createStore } from 'zustand/vanilla';

import { generateKey, generateUuid } from '@/crypto/random';
import { type Call, type CallMode, createCall, isFinalCallState } from '@/models/call';
import {
  CALL_INVITE_PAYLOAD,
  CALL_OUTCOME_PAYLOAD,
  type CallInvite,
  type CallOutcomeReport,
} from '@/models/callSignal';
import { isBlocked } from '@/models/contact';
import { Emitter } from '@/models/Emitter';
import { decodeBase64, encodeBase64 } from '@/models/encoding';
import type { IncomingPayload } from '@/services/transport/hooks';

import type { CallDependencies } from './CallDependencies';
import { registerCallInviteHandler, sendCallPayload } from './callInvites';
import { CallSession, type CallSessionOptions } from './CallSession';
import { isAnswered } from './CallStateMachine';
import { IceServerCache } from './connection/IceServerCache';

export interface CallStoreState {
  /** A finished call stays here until `dismissCall` or the next call. */
  call: Call | null;
}

export interface LateCallOutcome extends CallOutcomeReport {
  contactId: string;
}

/**
 * Creates the sessions and decides which one is the current call. An incoming session stays
 * invisible until its offer arrives, and then it rings, is refused as busy or replaces an outgoing
 * call to the same contact.
 */
export class CallRouter {
  readonly store = createStore<CallStoreState>(() => ({ call: null }));
  readonly finishedCalls = new Emitter<Call>();
  readonly lateOutcomes = new Emitter<LateCallOutcome>();
  readonly messages = new Emitter<{ topic: string; body?: unknown }>();
  /** The unfinished session that `store` shows. */
  currentSession: CallSession | null = null;
  private readonly sessions = new Set<CallSession>();
  private readonly iceServers: IceServerCache;

  constructor(private readonly dependencies: CallDependencies) {
    this.iceServers = new IceServerCache(dependencies, () =>
      this.sessions.forEach((session) => session.restartAttempts()),
    );
    registerCallInviteHandler(dependencies, (payload) => this.receiveInvite(payload));
    dependencies.transport.receiver.registerHandler(CALL_OUTCOME_PAYLOAD, (transaction, payload) =>
      transaction.afterCommit(() => this.receiveOutcome(payload)),
    );
  }

  placeCall(contactId: string, deviceIds: string[], mode: CallMode): void {
    const { clock, crashLog, crypto, recordsCalls } = this.dependencies;
    const callKey = generateKey(crypto);
    const id = generateUuid(crypto);
    const startedAt = clock.getWallTimeMs();
    const isRecorded = recordsCalls && mode !== 'video';
    const initialCall = createCall({ id, contactId, direction: 'out', mode, startedAt });
    const call = { ...initialCall, local: { ...initialCall.local, isRecording: isRecorded } };
    const invite = { callId: id, callKey: encodeBase64(callKey), mode, isRecorded };

    const session = this.createSession({ call, callKey, deviceIds });
    this.currentSession = session;
    this.store.setState({ call });
    crashLog.runInBackground(
      'calls.place',
      session.placeCall(() =>
        sendCallPayload(this.dependencies, deviceIds, CALL_INVITE_PAYLOAD, invite),
      ),
    );
  }

  endBlockedCalls(): void {
    for (const session of this.sessions) {
      if (!this.isContactCallable(session.call.contactId)) session.hangUp();
    }
  }

  /** The rules refuse an unlinked desktop, but they cannot close its peer connection. */
  disconnectDevice(deviceId: string): void {
    for (const session of this.sessions) session.disconnectDevice(deviceId);
  }

  disposeSessions(): void {
    for (const session of this.sessions) {
      session.hangUp();
      session.dispose();
    }
  }

  private isContactCallable(contactId: string): boolean {
    const contact = this.dependencies.contacts.getContact(contactId);
    return contact !== undefined && !isBlocked(contact);
  }

  private receiveInvite({ sender, ts, body: invite }: IncomingPayload<CallInvite>): void {
    if (!this.isContactCallable(sender.ownerId)) return;
    const call = createCall({
      id: invite.callId,
      contactId: sender.ownerId,
      direction: 'in',
      mode: invite.mode,
      // A call that was missed while offline shows when it was placed.
      startedAt: Math.min(ts, this.dependencies.clock.getWallTimeMs()),
    });
    this.createSession({
      call: { ...call, remote: { ...call.remote, isRecording: invite.isRecorded } },
      callKey: decodeBase64(invite.callKey),
      deviceIds: [sender.id],
    }).requestOffer();
  }

  private receiveOutcome({ sender, body: outcome }: IncomingPayload<CallOutcomeReport>): void {
    const contactId = sender.ownerId;
    const session = [...this.sessions].find(
      ({ call }) => call.id === outcome.callId && call.contactId === contactId,
    );
    if (session && !session.machine.isFinished) session.endCall(outcome.endReason);
    else this.lateOutcomes.emit({ ...outcome, contactId });
  }

  private createSession(
    options: Pick<CallSessionOptions, 'call' | 'callKey' | 'deviceIds'>,
  ): CallSession {
    this.iceServers.refreshServers();
    const session: CallSession = new CallSession(this.dependencies, {
      ...options,
      iceServers: this.iceServers,
      onOffer: () => this.routeIncomingCall(session),
      onMessage: (message) => this.messages.emit(message),
      onDisposed: () => this.sessions.delete(session),
    });
    this.sessions.add(session);
    // A reset would delay the signals just as the user opens the app to answer.
    const releaseConnection = this.dependencies.transport.listener.holdConnection();
    const unsubscribe = session.machine.store.subscribe((call) => {
      const isFinished = isFinalCallState(call.state);
      if (isFinished) {
        unsubscribe();
        releaseConnection();
      }
      if (session === this.currentSession) {
        if (isFinished) this.currentSession = null;
        this.store.setState({ call });
      }
      if (isFinished && this.isReportable(call)) this.finishedCalls.emit(call);
    });
    return session;
  }

  /** The losing call of two crossed ones is not reported, however it ended. */
  private isReportable({ contactId, endReason }: Call): boolean {
    return endReason !== 'superseded' && contactId !== this.currentSession?.call.contactId;
  }

  private routeIncomingCall(incoming: CallSession): void {
    // A contact whose app restarted calls again before the interrupted call has timed out.
    const previousCall = this.currentSession?.call;
    if (
      previousCall?.contactId === incoming.call.contactId &&
      previousCall.state === 'reconnecting'
    ) {
      this.currentSession?.endCall('connection_lost');
    }

    const current = this.currentSession;
    if (!current) {
      this.currentSession = incoming;
      return incoming.startRinging();
    }
    const areCallsCrossed =
      current.call.contactId === incoming.call.contactId &&
      current.call.direction === 'out' &&
      !isAnswered(current.call);
    if (!areCallsCrossed) return incoming.endCall('busy');
    // If the outgoing call has the lower id, the other side does this.
    if (incoming.call.id < current.call.id) this.supersedeCall(current, incoming);
  }

  /** Answers `incoming` with the choices that the user made for `outgoing`. */
  private supersedeCall(outgoing: CallSession, incoming: CallSession): void {
    const { mode, local, hasHeadset, isSpeakerOn, isCameraRequested } = outgoing.call;
    const isCameraOn = isCameraRequested && incoming.call.mode !== 'economy';
    incoming.machine.updateCall({ hasHeadset, isSpeakerOn });
    incoming.media.setMuted(local.isMuted);
    if (mode === 'economy') incoming.modes.switchMode(mode);
    this.currentSession = incoming;
    outgoing.endCall('superseded');
    this.dependencies.crashLog.runInBackground('calls.answer', incoming.answerCall(isCameraOn));
  }
}
