import { createFamily } from './family';
import { runSimulation } from './runSimulation';

const QUICK_SEEDS = Array.from({ length: 8 }, (_, index) => index + 1);

let family;

beforeAll(async () => {
  family = await createFamily();
});

/** Deletes each envelope from the inbox as soon as the listener reports it. */
function deleteEnvelopesBeforeCommit(backend) {
  const { deleteEnvelopes, fetchOldestEnvelopeId, sendEnvelope } = backend.inbox;
  function subscribeToInbox(fingerprint, onDocuments, ...callbacks) {
    function handleDocuments(documents) {
      const documentIds = documents.map(({ id }) => id);
      void Promise.allSettled([deleteEnvelopes(fingerprint, documentIds)]);
      onDocuments(documents);
    }
    return backend.inbox.subscribeToInbox(fingerprint, handleDocuments, ...callbacks);
  }
  const inbox = { deleteEnvelopes, fetchOldestEnvelopeId, sendEnvelope, subscribeToInbox };
  return { ...backend, inbox };
}

test.each(QUICK_SEEDS)('seed %i keeps every invariant', async (seed) => {
  const report = await runSimulation(family, seed);

  expect(report.violations.length > 0 ? report.formatLog() : 'passed').toBe('passed');
});

test('a seed gives the same log each time', async () => {
  const firstReport = await runSimulation(family, 1);
  const secondReport = await runSimulation(family, 1);

  expect(secondReport.logLines).toEqual(firstReport.logLines);
});

test('deleting envelopes before their commit is detected as a lost message', async () => {
  let violation;
  for (let seed = 1; seed <= 40 && !violation; seed += 1) {
    const { violations } = await runSimulation(family, seed, deleteEnvelopesBeforeCommit);
    violation = violations.find((text) => text.startsWith('lost: m'));
  }

  expect(violation).toMatch(/is still sent$/);
});
