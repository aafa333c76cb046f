import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeServer } from '../../dev/fakes/FakeServer';
import {
  createMemoryAuthStorage,
  generateIdentity,
  signInWithIdentity,
} from '../support/serverRequests';

/** Calls the handlers of functions/src on in-memory documents, with a clock that tests control. */
export class TestServer extends FakeServer {
  constructor(readonly clock = new FakeClock()) {
    super(createFakeAdapters({ clock }));
  }

  createSignedOutBackend() {
    return this.createClient().createBackend(undefined, createMemoryAuthStorage());
  }

  async createAccount() {
    const backend = this.createSignedOutBackend();
    const identity = generateIdentity();
    await signInWithIdentity(backend, identity);
    return { ...backend, identity, id: identity.fingerprint };
  }
}
