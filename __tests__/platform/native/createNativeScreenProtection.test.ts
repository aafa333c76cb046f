import { createNativeScreenProtection } from '@/platform/native/createNativeScreenProtection';
import NativeScreenProtection from '@/platform/native/specs/NativeScreenProtection';

jest.mock('react-native', () => ({
  TurboModuleRegistry: {
    getEnforcing: () => ({
      setProtectionEnabled: jest.fn(),
      startCaptureObserver: jest.fn(),
      onCaptureChange: jest.fn(),
    }),
  },
}));

test('protection stays on while another screen holds it, even after a repeated release', () => {
  const screenProtection = createNativeScreenProtection();
  const releaseProtection = screenProtection.acquireProtection();
  screenProtection.acquireProtection();

  releaseProtection();
  releaseProtection();

  expect(NativeScreenProtection.setProtectionEnabled).toHaveBeenLastCalledWith(true);
});

test('protection ends with the last release', () => {
  const releaseProtection = createNativeScreenProtection().acquireProtection();

  releaseProtection();

  expect(NativeScreenProtection.setProtectionEnabled).toHaveBeenLastCalledWith(false);
});

test('reports the capture state that the module emits', () => {
  const screenProtection = createNativeScreenProtection();
  const [emitCaptureChange] = jest.mocked(NativeScreenProtection.onCaptureChange).mock.lastCall;

  emitCaptureChange(true);

  expect(screenProtection.isExposedToCapture()).toBe(true);
});
