interface StoredMessage {
  id: string;
  contactId: string;
  recordName: string;
}

/** Every simulated message has a unique label: its text, or the name of its file. */
export function getMessageLabel(content): string {
  return content.text ?? content.name;
}

/** What the model expects one phone to hold at one instant. */
export class PhoneState {
  contactIds: string[] = [];
  blockedIds: string[] = [];
  /** By label. */
  messages = new Map<string, StoredMessage>();
  /** The ids of the messages whose file is completely transferred. */
  transferredIds = new Set<string>();
  /** Deleted, or dropped during a block. These must never be shown again. */
  discardedLabels = new Set<string>();

  cloneState() {
    return Object.assign(new PhoneState(), this, {
      messages: new Map(this.messages),
      transferredIds: new Set(this.transferredIds),
      discardedLabels: new Set(this.discardedLabels),
    });
  }

  setContacts(contacts) {
    this.contactIds = contacts.map(({ id }) => id);
    this.blockedIds = contacts.filter(({ blockedAt }) => blockedAt !== null).map(({ id }) => id);
  }

  discardMessage(label: string) {
    this.messages.delete(label);
    this.discardedLabels.add(label);
  }

  /** Equal for two states that look the same to the user. */
  serializeVisibleState() {
    const messages = [...this.messages].map(([label, { id }]) => [
      label,
      this.transferredIds.has(id),
    ]);
    return JSON.stringify([this.contactIds, this.blockedIds, messages.sort()]);
  }
}

/** `records` holds all contact, message and attachment records of a phone. */
export function parsePhoneState(records: Map<string, unknown>) {
  const state = new PhoneState();
  state.setContacts(records.get('contacts') ?? []);
  for (const [recordName, record] of records) {
    if (record?.status === 'complete') state.transferredIds.add(record.id);
    if (!record?.content) continue;
    const { id, contactId, content } = record;
    state.messages.set(getMessageLabel(content), { id, contactId, recordName });
  }
  return state;
}
