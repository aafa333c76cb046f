/** The lifecycle that the composition root drives. */
export interface Service {
  /** Loads stored state and attaches listeners. It must not wait for the network. */
  start(): void | Promise<void>;
  /** Removes every listener and timer. */
  stop?(): void | Promise<void>;
}

/** Starts `services` in order and stops them in reverse order. */
export function combineServices(services: Service[]): Required<Service> {
  return {
    async start() {
      for (const service of services) await service.start();
    },
    async stop() {
      for (const service of [...services].reverse()) await service.stop?.();
    },
  };
}
