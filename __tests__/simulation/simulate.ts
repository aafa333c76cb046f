/** `npm run simulate -- --first-seed N --seed-count N`. A single seed always prints its log. */
import { parseArgs } from 'node:util';

import { createFamily } from './family';
import { runSimulation } from './runSimulation';

function parseOptions() {
  const { values } = parseArgs({
    options: {
      'first-seed': { type: 'string', default: '1' },
      'seed-count': { type: 'string', default: '100' },
    },
  });
  for (const [name, value] of Object.entries(values)) {
    if (!/^[1-9]\d*$/.test(value))
      throw new Error(`--${name} must be a positive integer: ${value}`);
  }
  return { firstSeed: Number(values['first-seed']), seedCount: Number(values['seed-count']) };
}

async function runSeeds() {
  const { firstSeed, seedCount } = parseOptions();
  const family = await createFamily();
  const totals = {};
  let failureCount = 0;
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    const report = await runSimulation(family, seed);
    for (const [name, count] of Object.entries(report.counts)) {
      totals[name] = (totals[name] ?? 0) + count;
    }
    const hasFailed = report.violations.length > 0;
    if (hasFailed) failureCount += 1;
    if (hasFailed || seedCount === 1) console.log(`${report.formatLog()}\n`);
  }
  for (const name of Object.keys(totals).sort()) {
    console.log(`${String(totals[name]).padStart(9)}  ${name}`);
  }
  const { user, system } = process.cpuUsage();
  const secondsPerSeed = ((user + system) / 1e6 / seedCount).toFixed(2);
  console.log(`${failureCount} of ${seedCount} seeds failed; ${secondsPerSeed} s of CPU a seed`);
  if (failureCount > 0) process.exitCode = 1;
}

runSeeds().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
