/** Fails a test that logs an error or a warning. A test that expects one mocks that method. */
import { format } from 'node:util';

const messages: string[] = [];

for (const method of ['error', 'warn'] as const) {
  console[method] = (...values) => messages.push(`console.${method}: ${format(...values)}`);
}

afterEach(() => {
  const distinctMessages = [...new Set(messages.splice(0))];
  if (distinctMessages.length > 0) throw new Error(`Unexpected ${distinctMessages.join('\n\n')}`);
});
