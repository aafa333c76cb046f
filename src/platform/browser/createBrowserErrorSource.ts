import type { UncaughtErrorSource } from '@/platform/UncaughtErrorSource';

export function createBrowserErrorSource(): UncaughtErrorSource {
  return {
    subscribe(listener) {
      const controller = new AbortController();
      const options = { signal: controller.signal };
      addEventListener('error', (event) => void listener(event.error ?? event.message), options);
      addEventListener('unhandledrejection', (event) => void listener(event.reason), options);
      return () => controller.abort();
    },
  };
}
