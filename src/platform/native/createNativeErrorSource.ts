import type { UncaughtErrorSource } from '@/platform/UncaughtErrorSource';

/** React Native declares this global without members. */
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, reason: unknown) => void;
  }): void;
};

export function createNativeErrorSource(): UncaughtErrorSource {
  // React Native tracks unhandled rejections only in debug builds.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => ErrorUtils.getGlobalHandler()(reason, false),
  });

  return {
    subscribe(listener) {
      const previousHandler = ErrorUtils.getGlobalHandler();
      ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
        // `previousHandler` ends the process for a fatal error, so `listener` must finish first.
        const forwardError = (): void => previousHandler(error, isFatal);
        listener(error).then(forwardError, forwardError);
      });
      return () => ErrorUtils.setGlobalHandler(previousHandler);
    },
  };
}
