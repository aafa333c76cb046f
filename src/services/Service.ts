/** The lifecycle that the composition root drives. */
export interface Service {
  /** Loads stored state and attaches listeners. It must not wait for the network. */
  start(): void | Promise<void>;
  /** Removes every listener and timer. */
  stop?(): void | Promise<void>;
}

/** Starts `services` in order and stops all of them in reverse order, even if one fails to stop. */
export function combineServices(services: Service[]): Required<Service> {
  return {
    async start() {
      for (const service of services) await service.start();
    },
    async stop() {
      const errors: unknown[] = [];
      for (const service of [...services].reverse()) {
        try {
          await service.stop?.();
        } catch (error) {
          errors.push(error);
        }
      }
      if (errors.length > 0) throw errors[0];
    },
  };
}
