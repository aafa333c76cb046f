/** Puts a method of a running phone into a state that real input reaches only by chance. */
import type { Phone } from '../../support/Phone';

type RestoreMethod = () => Promise<void>;

async function replaceMethod(
  phone: Phone,
  methodPath: string,
  fault: 'fail' | 'suspend',
): Promise<RestoreMethod> {
  const restoreHandle = await phone.page.evaluateHandle(
    ({ methodPath, fault }) => {
      const { services } = window.previewPhone;
      const propertyNames = methodPath.split('.');
      const methodName = propertyNames.pop();
      const root = { ...services, account: services.startup.store.getState().account };
      const target = propertyNames.reduce((parent, name) => parent[name], root);
      const originalMethod = target[methodName].bind(target);
      const { promise: restored, resolve: resumeCalls } = Promise.withResolvers();
      target[methodName] = async (...parameters) => {
        if (fault === 'fail') throw new Error(`Injected failure of ${methodPath}`);
        await restored;
        return originalMethod(...parameters);
      };
      return () => {
        target[methodName] = originalMethod;
        resumeCalls();
      };
    },
    { methodPath, fault },
  );
  return () => restoreHandle.evaluate((restoreMethod) => restoreMethod());
}

/** Rejects every call. `methodPath` is like `adapters.keyValueStore.setMany` or `account.vault.unlock`. */
export function failMethod(phone: Phone, methodPath: string): Promise<RestoreMethod> {
  return replaceMethod(phone, methodPath, 'fail');
}

/** Keeps every call pending until the method is restored. */
export function suspendMethod(phone: Phone, methodPath: string): Promise<RestoreMethod> {
  return replaceMethod(phone, methodPath, 'suspend');
}
