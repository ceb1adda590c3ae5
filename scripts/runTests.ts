import { spawnSync } from 'node:child_process';
import { findChromium } from './findChromium';
import { getDatabaseUrl } from './getDatabaseUrl';
import { runCommand } from './runCommand';

/** The services run again in other time zones, because they hold the date logic. */
const TEST_RUNS = [
  { timeZone: 'Europe/Ljubljana', jestArguments: ['--ignoreProjects', 'e2e'] },
  { timeZone: 'UTC', jestArguments: ['--selectProjects', 'services'] },
  { timeZone: 'Pacific/Auckland', jestArguments: ['--selectProjects', 'services'] },
  { timeZone: 'Europe/Ljubljana', jestArguments: ['--maxWorkers=50%', '--selectProjects', 'e2e'] },
];

runCommand(async () => {
  await getDatabaseUrl();
  findChromium();
  for (const { timeZone, jestArguments } of TEST_RUNS) {
    const description = `jest ${jestArguments.join(' ')} in ${timeZone}`;
    console.log(`\n${description}`);
    const { status } = spawnSync(
      process.execPath,
      [require.resolve('jest/bin/jest'), ...jestArguments],
      { stdio: 'inherit', env: { ...process.env, TEST_TIME_ZONE: timeZone } },
    );
    if (status !== 0) {
      throw new Error(`${description} exited with status ${status}`);
    }
  }
});
