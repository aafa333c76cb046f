import fc from 'fast-check';

import { RemoteInputGate } from '@/services/screenShare/RemoteInputGate';
import { SharerSession } from '@/services/screenShare/SharerSession';
import { CONTROL_REQUEST, REMOTE_INPUT, SHARE_STATUS } from '@/services/screenShare/topics';
import { ViewerSession } from '@/services/screenShare/ViewerSession';

import { createFakeAdapters } from '../../../dev/fakes/createFakeAdapters';
import { getRunParameters } from '../../support/properties';

const STEP_WEIGHTS = {
  request: 4,
  allow: 4,
  deny: 1,
  sharerStop: 1,
  helperStop: 1,
  nativeStop: 1,
  togglePermission: 1,
  input: 5,
  deliver: 12,
  duplicate: 3,
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  messageIndex: fc.nat(),
});

/**
 * Two sessions on a link that delays, reorders and duplicates messages. The injector checks
 * nothing. `consentNumber` models the sharer's consent independently of the sessions' state.
 */
async function createModel() {
  const adapters = createFakeAdapters();
  const { inputInjector } = adapters;
  const messages = [];
  const injections = [];
  let allowCount = 0;
  let consentNumber = null;
  let promptNumber = 0;
  let isPromptOpen = false;

  inputInjector.injectInput = (_grantId, { text }) => {
    injections.push({ allowCountAtSend: Number(text), consentNumber });
    return Promise.resolve('applied');
  };
  const dependencies = {
    ...adapters,
    calls: { sendMessage: (topic, body) => messages.push({ topic, body }) },
    controlTarget: {
      inputInjector,
      remoteInputGate: new RemoteInputGate(adapters),
      getBannerTexts: () => ({}),
    },
  };
  const screen = await adapters.screenCapture.startCapture();
  const sharer = new SharerSession(dependencies, screen, { onChange() {}, onCaptureEnded() {} });
  const viewer = new ViewerSession(dependencies, sharer.status, () => {});

  function withdrawConsent() {
    consentNumber = null;
    isPromptOpen = false;
  }

  function receiveRequest(request) {
    const isNew = request.requestNumber > promptNumber;
    if (isNew || (request.isWithdrawn && request.requestNumber === promptNumber)) {
      withdrawConsent();
      isPromptOpen = !request.isWithdrawn;
      promptNumber = request.requestNumber;
    }
    sharer.receiveRequest(request);
  }

  async function receiveMessage({ topic, body } = {}) {
    if (topic === SHARE_STATUS) viewer.receiveStatus(body);
    if (topic === CONTROL_REQUEST) receiveRequest(body);
    if (topic === REMOTE_INPUT) await sharer.receiveInput(body);
  }

  const steps = {
    request: () => viewer.requestControl(),
    helperStop: () => viewer.stopControl(),
    input: () => viewer.sendInput({ type: 'text', deleteCount: 0, text: String(allowCount) }),
    deliver: (index) => receiveMessage(messages.splice(index % messages.length, 1)[0]),
    duplicate: (index) => receiveMessage(messages[index % messages.length]),
    allow() {
      if (isPromptOpen && inputInjector.hasPermission()) {
        allowCount += 1;
        consentNumber = allowCount;
        isPromptOpen = false;
      }
      sharer.allowControl();
    },
    deny() {
      isPromptOpen = false;
      sharer.denyControl();
    },
    sharerStop() {
      withdrawConsent();
      sharer.stopControl();
    },
    nativeStop() {
      consentNumber = null;
      inputInjector.revokeGrant();
    },
    togglePermission() {
      consentNumber = null;
      inputInjector.setPermission(!inputInjector.hasPermission());
    },
  };
  return { steps, injections };
}

test('no order of requests, replies, stops and inputs applies an input without a current grant', async () => {
  let injectionCount = 0;
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 200, size: 'max' });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (sequence) => {
      const { steps, injections } = await createModel();
      for (const { name, messageIndex } of sequence) await steps[name](messageIndex);

      injectionCount += injections.length;
      expect(injections.filter((entry) => entry.consentNumber !== entry.allowCountAtSend)).toEqual(
        [],
      );
    }),
    getRunParameters(500),
  );

  expect(injectionCount).toBeGreaterThan(100);
});
