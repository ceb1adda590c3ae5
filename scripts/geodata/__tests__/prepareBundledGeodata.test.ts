import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  buildGroundFeature,
  buildProjectedSourceText,
  buildSourceText,
} from '../../../test/support/geodataFactories';
import { getGeodataConfig, type GeodataConfig } from '../geodataConfig';
import { prepareBundledGeodata } from '../prepareBundledGeodata';
import { readGroundData } from '../readGroundData';

let reply: { status: number; body: string };
let projectDirectory: string;
let config: GeodataConfig;

const server = createServer((_, response) =>
  response.writeHead(reply.status, { connection: 'close' }).end(reply.body),
);

function readOutputCodes() {
  const { grounds } = JSON.parse(readFileSync(config.outputPath, 'utf8'));
  return grounds.map((ground: { code: string }) => ground.code);
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

beforeEach(() => {
  reply = { status: 200, body: buildProjectedSourceText() };
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'zalaz-geodata-'));
  config = {
    ...getGeodataConfig(projectDirectory),
    configuredSource: undefined,
    defaultSourcePath: path.join(projectDirectory, 'source.geojson'),
    officialUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/wfs`,
  };
});

afterEach(() => {
  jest.restoreAllMocks();
  rmSync(projectDirectory, { recursive: true });
});

test('without a source a store build fails, also after a build that allowed empty output', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  await prepareBundledGeodata({ allowEmpty: true }, config);
  expect(readOutputCodes()).toEqual([]);
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('has no boundaries'));
  expect(await readGroundData(config)).toBeNull();
  await expect(prepareBundledGeodata({}, config)).rejects.toThrow(
    'npm run build:geodata -- --download',
  );
});

describe('after a build from a file with a byte order mark', () => {
  beforeEach(() => {
    writeFileSync(config.defaultSourcePath, `\uFEFF${buildSourceText()}`);
    return prepareBundledGeodata({}, config);
  });

  test('rebuilds only when the source changes or the output is missing', async () => {
    const { ino } = statSync(config.outputPath);
    await prepareBundledGeodata({}, config);
    expect(statSync(config.outputPath).ino).toBe(ino);

    writeFileSync(config.defaultSourcePath, buildSourceText([buildGroundFeature({ lov: 7 })]));
    await prepareBundledGeodata({}, config);
    expect(readOutputCodes()).toEqual(['0007']);

    rmSync(config.outputPath);
    await prepareBundledGeodata({}, config);
    expect(readOutputCodes()).toEqual(['0007']);
  });

  test('keeps the output when the source is removed', async () => {
    rmSync(config.defaultSourcePath);
    await prepareBundledGeodata({ allowEmpty: true }, config);
    expect(readOutputCodes()).toEqual(['9001']);
  });

  test('prefers a configured URL, which only a store build fetches again', async () => {
    config.configuredSource = config.officialUrl;
    await prepareBundledGeodata({ allowEmpty: true }, config);
    reply = { status: 503, body: '' };
    await prepareBundledGeodata({ allowEmpty: true }, config);
    expect(readOutputCodes()).toEqual(['9002']);
    await expect(prepareBundledGeodata({}, config)).rejects.toThrow('status code 503');
  });

  test('fails when the configured file does not exist', async () => {
    config.configuredSource = path.join(projectDirectory, 'missing.geojson');
    await expect(prepareBundledGeodata({ allowEmpty: true }, config)).rejects.toThrow(
      'missing.geojson: ENOENT',
    );
  });

  test('keeps a download as the source of later builds', async () => {
    await prepareBundledGeodata({ download: true }, config);
    reply = { status: 503, body: '' };
    rmSync(config.outputPath);
    await prepareBundledGeodata({}, config);
    expect(readOutputCodes()).toEqual(['9002']);
  });

  test('reports an XML error with status 200 and keeps the previous boundaries', async () => {
    reply.body = '<?xml version="1.0"?>\n<ows:ExceptionText>Unknown layer</ows:ExceptionText>';
    await expect(prepareBundledGeodata({ download: true }, config)).rejects.toThrow(
      'received XML or HTML: Unknown layer',
    );
    expect(readOutputCodes()).toEqual(['9001']);
    expect((await readGroundData(config))?.grounds).toMatchObject([{ code: '9001' }]);
  });
});
