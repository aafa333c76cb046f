const MAX_PORT_OFFSET = 50_000;

/** Reads `PORCHLIGHT_PORT_OFFSET`, which defaults to 0. */
export function readPortOffset(): number {
  const text = process.env.PORCHLIGHT_PORT_OFFSET ?? '0';
  const portOffset = Number(text);
  if (!Number.isInteger(portOffset) || portOffset < 0 || portOffset > MAX_PORT_OFFSET) {
    throw new Error(
      `PORCHLIGHT_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, got "${text}".`,
    );
  }
  return portOffset;
}
