import { runOnHermes } from '../../scripts/hermes/runOnHermes';
import {
  createArchive,
  createEmptyStorage,
  createSeededStorage,
  restoreArchive,
} from '../support/backup';
import { seedList } from '../support/factories';

test('a backup restores to the same statements and files as on Node', async () => {
  const source = await createSeededStorage();
  const target = await createEmptyStorage();
  await seedList(
    source.database,
    'Dolgi opisi',
    new Array(500).fill({ description: 'žleb '.repeat(400) }),
  );
  await source.fileSystem.writeBytes(
    source.filePaths[1],
    new Uint8Array(600_000).map((_byte, index) => index % 251),
  );
  const files = Object.fromEntries(
    [...source.fileSystem.files].map(([path, { bytes }]) => [
      path,
      Buffer.from(bytes).toString('base64'),
    ]),
  );
  const querySpies = [source, target].map(({ database }) => jest.spyOn(database, 'executeQuery'));
  const batchSpy = jest.spyOn(target.database, 'executeBatch');
  await restoreArchive(target, await createArchive(source));
  const queryResults = await Promise.all(
    querySpies.flatMap(spy => spy.mock.results.map(({ value }) => value)),
  );

  expect(
    await runOnHermes(require.resolve('./programs/runBackup'), { queryResults, files }),
  ).toEqual({
    statements: batchSpy.mock.calls.flat(2),
    files,
  });
});
