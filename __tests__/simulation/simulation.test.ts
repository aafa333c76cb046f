import { createFamily } from './family';
import { runSimulation } from './runSimulation';
import { sendText } from './userActions';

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

describe('when recipients crash before their commits', () => {
  function sendTextAndPlanCrash({ world, user, contact }) {
    contact.phone.faults.crashPlan = {
      targets: ['record'],
      skippedWriteCount: 0,
      timing: 'before',
    };
    sendText(world, user, contact);
  }
  const stepTypes = [{ weight: 1, run: sendTextAndPlanCrash }];

  test('no invariant is broken', async () => {
    const { violations } = await runSimulation(family, 1, { stepTypes });

    expect(violations).toEqual([]);
  });

  test('deleting envelopes before their commit is detected as a lost message', async () => {
    const wrapBackend = deleteEnvelopesBeforeCommit;

    const { violations } = await runSimulation(family, 1, { stepTypes, wrapBackend });

    expect(violations).toContainEqual(expect.stringMatching(/^lost: m\d+ on .* is still sent$/));
  });
});
