import { radarResponseSchema } from '../../../contracts/radar';
import {
  generateTimeline,
  RADAR_DIRECTORY_PATH,
} from '../../../dev/fixtures/weather/generateTimeline';
import { renderRadarFrame } from '../../../dev/fixtures/weather/renderRadarFrame';
import { startRelay } from '../../../test/support/startRelay';

const IMAGE = renderRadarFrame('precipitation', 1);
const TIMELINE_TIME_MS = Date.parse('2027-07-01T12:00:00Z');
const TIMELINE = generateTimeline('inca_si0zm', TIMELINE_TIME_MS, 4);
let relay;
/** The body, or the error status, by provider path. Every other path is a frame. */
let responses;

const getTimelinePath = productName => `${RADAR_DIRECTORY_PATH}/${productName}_data.json`;
const getFrames = async () =>
  radarResponseSchema.parse((await relay.sendRequest('/radar/frames')).json());
const takeRequestedPaths = () =>
  relay.providerRequests
    .splice(0)
    .map(request => request.url)
    .filter(url => !url.includes('inca_hp'));
const TIMELINE_PATH = getTimelinePath('inca_si0zm');

beforeEach(async () => {
  responses = {
    [TIMELINE_PATH]: TIMELINE.slice(0, 3).reverse(),
    [getTimelinePath('inca_hp')]: generateTimeline('inca_hp', TIMELINE_TIME_MS, 1),
  };
  relay = await startRelay();
  relay.overrideProvider((reply, { url }) =>
    typeof responses[url] === 'number'
      ? reply.code(responses[url]).send()
      : reply.send(responses[url] ?? IMAGE),
  );
});
afterEach(() => relay.stopRelay());

test('lists sorted frames with their bounds, and serves immutable images', async () => {
  const { precipitation, hail } = await getFrames();
  expect(precipitation.map(frame => frame.time.slice(11, 16))).toEqual(['11:40', '11:45', '11:50']);
  expect(hail).toMatchObject([{ bounds: { south: 44.67, west: 12.1, north: 47.42, east: 17.44 } }]);

  const { headers, rawPayload } = await relay.sendRequest(
    `/radar/frames/hail/${hail[0].imageName}`,
  );
  expect(headers).toMatchObject({
    'content-type': 'image/png',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect(rawPayload.equals(IMAGE)).toBe(true);
  expect((await relay.sendRequest(`/radar/frames/hail/${'0'.repeat(32)}.png`)).statusCode).toBe(
    404,
  );
  expect((await relay.sendRequest('/radar/frames/hail/other.png')).statusCode).toBe(400);
});

test('refreshes once in five minutes for all clients and downloads each frame once', async () => {
  await Promise.all([getFrames(), getFrames(), getFrames()]);
  relay.advanceMinutes(4);
  await getFrames();
  expect(takeRequestedPaths()).toHaveLength(4);

  responses[TIMELINE_PATH] = TIMELINE.slice(1);
  relay.advanceMinutes(1);
  expect((await getFrames()).precipitation).toHaveLength(3);
  expect(takeRequestedPaths()).toEqual([TIMELINE_PATH, TIMELINE[3].path]);
});

test('a newest frame that is still 404 is left out and fetched at the next refresh', async () => {
  responses[TIMELINE[2].path] = 404;
  expect((await getFrames()).precipitation).toHaveLength(2);
  delete responses[TIMELINE[2].path];
  relay.advanceMinutes(5);
  expect((await getFrames()).precipitation).toHaveLength(3);
});

test('requests only paths that match the frame pattern', async () => {
  const otherPaths = [
    '/other.png',
    `${RADAR_DIRECTORY_PATH}/../other.png`,
    `${TIMELINE[1].path}?size=2`,
  ];
  responses[TIMELINE_PATH] = [
    TIMELINE[0],
    ...otherPaths.map((path, index) => ({ ...TIMELINE[index + 1], path })),
  ];
  await getFrames();
  expect(takeRequestedPaths()).toEqual([TIMELINE_PATH, TIMELINE[0].path]);
});

test.each([
  ['HTML', '<html>Error</html>'],
  ['truncated', IMAGE.subarray(0, 100)],
  ['oversized', Buffer.concat([IMAGE, Buffer.alloc(1_000_000), IMAGE])],
])('a frame that is %s is not served, and the older frames still are', async (_name, body) => {
  responses[TIMELINE[2].path] = body;
  expect((await getFrames()).precipitation.map(frame => frame.time.slice(11, 16))).toEqual([
    '11:40',
    '11:45',
  ]);
});

test('a refresh stops when every frame is unusable', async () => {
  responses[TIMELINE_PATH] = generateTimeline('inca_si0zm', TIMELINE_TIME_MS);
  responses[TIMELINE_PATH].forEach(({ path }) => (responses[path] = '<html>Blocked</html>'));
  expect((await getFrames()).precipitation).toEqual([]);
  expect(takeRequestedPaths()).toHaveLength(5);
});

test('precipitation works while hail fails', async () => {
  responses[getTimelinePath('inca_hp')] = '<html>Not found</html>';
  const { precipitation, hail } = await getFrames();
  expect([precipitation.length, hail.length]).toEqual([3, 0]);
});

test('during an outage it keeps the last frames and backs off', async () => {
  const expectedFrames = await getFrames();
  takeRequestedPaths();
  relay.overrideProvider(reply => reply.code(403).send());
  const attemptMinutes = [];
  for (let minute = 5; minute <= 80; minute += 5) {
    relay.advanceMinutes(5);
    expect(await getFrames()).toEqual(expectedFrames);
    attemptMinutes.push(...takeRequestedPaths().map(() => minute));
  }
  expect(attemptMinutes).toEqual([5, 10, 20, 40, 80]);
});
