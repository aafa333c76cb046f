import type { Unsubscribe } from '@/platform/Unsubscribe';

export function subscribeToEvents(
  targets: EventTarget[],
  eventTypes: string[],
  listener: () => void,
): Unsubscribe {
  const controller = new AbortController();
  for (const target of targets) {
    for (const eventType of eventTypes) {
      target.addEventListener(eventType, listener, { signal: controller.signal });
    }
  }
  return () => controller.abort();
}
