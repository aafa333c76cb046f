import { getMessageLabel, parsePhoneState, PhoneState } from './PhoneState';
import type { RunReport } from './RunReport';
import type { User } from './World';

interface ModelMessage {
  label: string;
  sender: User;
  recipient: User;
  fileBytes?: Buffer;
  /** A phone of the recipient has stored it at some time. */
  wasReceived?: boolean;
  /** Since it was sent, the recipient has had the sender blocked, or has deleted the sender. */
  canBeDropped?: boolean;
  /** The recipient has decrypted it while `canBeDropped` was true, so it needs no receipt. */
  wasDropped?: boolean;
  /** The sender deleted the recipient, or the recipient restored a backup that lacks the file. */
  canExpire?: boolean;
}

class UserHistory {
  state = new PhoneState();
  /** The labels and contact ids that the user has asked to delete. */
  readonly deletionRequests = new Set<string>();
  statesSinceBackupStart: PhoneState[] = [];
  /** The states between the start and the commit of the backup that the server holds. */
  restorableStates: PhoneState[] = [];
}

/**
 * The oracle. It knows what users asked for, and checks each commit of a phone against that.
 *
 * A restore may do one thing: return the phone to a state that it had during its last committed
 * backup run. Later messages, deletions, blocks and drops of that phone are undone with it. Every
 * invariant then applies to the restored state, and other phones get no exemption.
 */
export class DeliveryModel {
  readonly messages = new Map<string, ModelMessage>();
  private readonly histories = new Map<User, UserHistory>();

  constructor(private readonly report: RunReport) {}

  /** `records` must also be the content of the user's backup, if there is one. */
  addUser(user: User, records: Map<string, unknown>) {
    const history = new UserHistory();
    history.state = parsePhoneState(records);
    history.restorableStates = [history.state.cloneState()];
    this.histories.set(user, history);
  }

  getState(user: User) {
    return this.histories.get(user).state;
  }

  /** Returns the label of the new message. */
  addMessage(sender: User, recipient: User, fileBytes?: Buffer) {
    const label = `m${this.messages.size}`;
    const canBeDropped = this.getState(recipient).blockedIds.includes(sender.id);
    this.messages.set(label, { label, sender, recipient, fileBytes, canBeDropped });
    return label;
  }

  recordDeletionRequest(user: User, labelOrContactId: string) {
    this.histories.get(user).deletionRequests.add(labelOrContactId);
  }

  recordBackupStart(user: User) {
    const history = this.histories.get(user);
    history.statesSinceBackupStart = [history.state.cloneState()];
  }

  recordBackupCommit(user: User) {
    const history = this.histories.get(user);
    history.restorableStates = [...history.statesSinceBackupStart];
    this.report.countEvent('result: backup committed');
    this.report.addLogLine(`${user.phone.name} commits a backup`);
  }

  applyRestore(user: User, records: Map<string, unknown>) {
    const history = this.histories.get(user);
    const restoredState = parsePhoneState(records);
    const expectedState = history.restorableStates.find(
      (state) => state.serializeVisibleState() === restoredState.serializeVisibleState(),
    );
    this.report.countEvent('result: phone replaced');
    this.report.addLogLine(`${user.phone.name} holds [${[...restoredState.messages.keys()]}]`);
    if (!expectedState) {
      this.report.addViolation('wrong restore', `${user.name} had no such state during the backup`);
    }
    history.state = (expectedState ?? restoredState).cloneState();
    for (const message of this.messages.values()) {
      if (message.recipient !== user || !message.wasReceived) continue;
      const restoredId = restoredState.messages.get(message.label)?.id;
      message.canExpire ||= !restoredState.transferredIds.has(restoredId);
    }
    this.markBlockedMessages(user);
  }

  applyCommit(user: User, records: Map<string, unknown>, decryptedLabels: string[]) {
    if (records.size === 0 && decryptedLabels.length === 0) return;
    const { state, statesSinceBackupStart } = this.histories.get(user);
    if (records.has('contacts')) this.applyContacts(user, records.get('contacts'));
    for (const [name, record] of records) {
      if (record?.content) this.applyMessage(user, name, record);
      else if (name.startsWith('message/')) this.applyMessageRemoval(user, name);
      else if (record?.status === 'complete') state.transferredIds.add(record.id);
    }
    for (const label of decryptedLabels) {
      const message = this.messages.get(label);
      message.wasDropped ||= message.canBeDropped;
      const isBlocked = state.blockedIds.includes(message.sender.id);
      if (!isBlocked || state.messages.has(label)) continue;
      state.discardMessage(label);
      this.report.countEvent('result: message dropped by a block');
      this.report.addLogLine(`${user.phone.name} drops ${label}`);
    }
    statesSinceBackupStart.push(state.cloneState());
  }

  private applyContacts(user: User, contacts) {
    const { state, deletionRequests } = this.histories.get(user);
    const previousIds = state.contactIds;
    state.setContacts(contacts);
    this.markBlockedMessages(user);
    for (const id of state.contactIds) {
      if (!previousIds.includes(id)) deletionRequests.delete(id);
    }
    for (const id of previousIds) {
      if (!state.contactIds.includes(id)) this.applyContactRemoval(user, id);
    }
  }

  private applyContactRemoval(user: User, contactId: string) {
    const { state, deletionRequests } = this.histories.get(user);
    if (!deletionRequests.has(contactId)) {
      this.report.addViolation('lost', `${user.name} lost a contact without deleting it`);
    }
    for (const message of this.messages.values()) {
      message.canBeDropped ||= message.recipient === user && message.sender.id === contactId;
      message.canExpire ||= message.sender === user && message.recipient.id === contactId;
    }
    for (const [label, message] of state.messages) {
      if (message.contactId === contactId) state.discardMessage(label);
    }
  }

  private markBlockedMessages(user: User) {
    const { blockedIds } = this.getState(user);
    for (const message of this.messages.values()) {
      message.canBeDropped ||= message.recipient === user && blockedIds.includes(message.sender.id);
    }
  }

  private applyMessage(user: User, recordName: string, record) {
    const { report } = this;
    const state = this.getState(user);
    const { id, contactId, content, direction } = record;
    const label = getMessageLabel(content);
    const message = this.messages.get(label);
    const description = `${label} on ${user.phone.name}`;
    report.addLogLine(`${description} is ${direction === 'in' ? 'received' : record.state}`);
    if (direction === 'out' && record.state === 'delivered' && !message.wasReceived) {
      report.addViolation('falsely delivered', description);
    }
    if (record.state === 'failed') report.countEvent('result: message failed');
    if (state.messages.get(label)?.recordName === recordName) return;

    this.applyMessageRemoval(user, recordName);
    if (state.messages.has(label)) report.addViolation('duplicated', description);
    if (state.discardedLabels.has(label)) report.addViolation('brought back', description);
    state.messages.set(label, { id, contactId, recordName });
    if (direction === 'out') return;

    if (state.blockedIds.includes(contactId)) report.addViolation('block ignored', description);
    if (message.recipient !== user || message.sender.id !== contactId) {
      report.addViolation('misdelivered', description);
    }
    message.wasReceived = true;
    report.countEvent('result: message received');
  }

  private applyMessageRemoval(user: User, recordName: string) {
    const { state, deletionRequests } = this.histories.get(user);
    for (const [label, message] of state.messages) {
      if (message.recordName !== recordName) continue;
      if (!deletionRequests.has(label)) {
        this.report.addViolation('lost', `${user.phone.name} removed ${label} without a request`);
      }
      state.discardMessage(label);
    }
  }
}
