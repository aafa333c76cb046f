import { requireCommand } from '../../dev/scripts/prerequisites';
import { startServerProcess } from '../../dev/scripts/serverProcess';

function startScript(source: string) {
  return startServerProcess({
    command: process.execPath,
    args: ['--eval', source],
    readyPattern: /listening/,
  });
}

test('a server that prints the ready pattern runs until it is stopped', async () => {
  const server = await startScript('console.log("listening"); setInterval(() => {}, 1000)');
  await expect(server.stop()).resolves.toBeUndefined();
});

test('a server that exits during startup is reported with its output and exit code', async () => {
  const startup = startScript('console.error("port taken"); process.exitCode = 3');
  await expect(startup).rejects.toThrow(/port taken.*exited with code 3/s);
});

test('a missing prerequisite is named in one line', () => {
  expect(() => requireCommand('not-installed', 'Java')).toThrow(/^Missing prerequisite: Java\..*$/);
});
