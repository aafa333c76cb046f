import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { FakeServer } from '../../dev/fakes/FakeServer';
import { describeBackendContract } from './backendContract';

const server = new FakeServer(createFakeAdapters());

describeBackendContract({
  store: server.documents,
  createBackend: (authStorage) => server.createClient().createBackend(undefined, authStorage),
  linkContacts: (firstId, secondId) => server.linkContacts(firstId, secondId),
  replaceInstallation: (id, installationId) => server.replaceInstallation(id, installationId),
});
