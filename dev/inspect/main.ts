import { runCommand } from '../../scripts/runCommand';
import { describePoint } from './describePoint';
import { listOpenSeasons } from './listOpenSeasons';
import { inspectImportFile } from './inspectImportFile';

const SUBCOMMANDS = new Map<string, (input: string) => object | Promise<object>>([
  ['list-open-seasons', listOpenSeasons],
  ['describe-point', describePoint],
  ['parse-import-file', inspectImportFile],
]);

const USAGE = `Usage: npm run -s inspect -- SUBCOMMAND INPUT...
  list-open-seasons YYYY-MM-DD...
  describe-point LAT,LON[,YYYY-MM-DD]...
  parse-import-file FILE...`;

runCommand(async () => {
  const [subcommandName, ...inputs] = process.argv.slice(2);
  const inspectInput = SUBCOMMANDS.get(subcommandName);
  if (!inspectInput || inputs.length === 0) {
    throw new Error(USAGE);
  }
  for (const input of inputs) {
    try {
      console.log(JSON.stringify(await inspectInput(input)));
    } catch (error) {
      console.log(JSON.stringify({ error: (error as Error).message }));
      process.exitCode = 1;
    }
  }
});
