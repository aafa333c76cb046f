/**
 * Resolves when this page holds the Web Lock `name`, which it keeps until it closes. `onWaiting`
 * is called first if another page holds it.
 */
export function acquireTabLock(name: string, onWaiting: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    function holdLock(): Promise<never> {
      resolve();
      return new Promise(() => {});
    }

    navigator.locks
      .request(name, { ifAvailable: true }, (lock) => lock && holdLock())
      .then(() => {
        onWaiting();
        return navigator.locks.request(name, holdLock);
      })
      .catch(reject);
  });
}
