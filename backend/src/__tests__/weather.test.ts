import { decodeStep, weatherResponseSchema } from '../../../contracts/weather';
import { generateForecast } from '../../../dev/fixtures/weather/generateForecast';
import { startRelay } from '../../../test/support/startRelay';

const WEATHER_PATH = '/weather?lat=46.0569&lon=14.5058';
const FAILURES = [
  ['status 403', reply => reply.code(403).send('Forbidden')],
  ['status 429', reply => reply.code(429).send('Too many requests')],
  ['status 500', reply => reply.code(500).send('Error')],
  ['an HTML body', reply => reply.type('text/html').send('<html>Maintenance</html>')],
  ['an oversized body', reply => reply.send(' '.repeat(2_000_000))],
];
let relay;

beforeEach(async () => {
  relay = await startRelay();
});
afterEach(() => relay.stopRelay());

test('concurrent requests for one 0.01° key cause one identified provider request', async () => {
  const responses = await Promise.all(
    [WEATHER_PATH, WEATHER_PATH, '/weather?lat=46.06&lon=14.51'].map(relay.sendRequest),
  );
  const { current, hourly, daily, isSample } = weatherResponseSchema.parse(responses[2].json());
  expect(decodeStep(hourly[0])).toEqual(current);
  expect(daily.length).toBeGreaterThanOrEqual(9);
  expect(isSample).toBe(false);
  expect(relay.providerRequests.map(({ url, headers }) => [url, headers['user-agent']])).toEqual([
    [
      '/weatherapi/locationforecast/2.0/complete?lat=46.06&lon=14.51',
      expect.stringMatching(/^Zalaz\/\S+ operator@zalaz\.test$/),
    ],
  ]);
});

test('the provider is asked again only after Expires, and 304 renews the cached forecast', async () => {
  const lastModified = 'Sun, 22 Nov 2026 13:22:49 GMT';
  const expires = new Date(Date.now() + 50 * 60_000).toUTCString();
  relay.overrideProvider(reply =>
    reply
      .headers({ expires, 'last-modified': lastModified })
      .send(generateForecast({ lat: 46, lon: 15 }, Date.now())),
  );
  const first = (await relay.sendRequest(WEATHER_PATH)).json();
  relay.advanceMinutes(48);
  await relay.sendRequest(WEATHER_PATH);
  expect(relay.providerRequests).toHaveLength(1);

  relay.overrideProvider(reply => reply.code(304).send());
  relay.advanceMinutes(3);
  const second = (await relay.sendRequest(WEATHER_PATH)).json();
  expect(relay.providerRequests[1].headers['if-modified-since']).toBe(lastModified);
  expect(second.daily).toEqual(first.daily);
  expect(Date.parse(second.fetchedAt) - Date.parse(first.fetchedAt)).toBeGreaterThanOrEqual(
    51 * 60_000,
  );
});

test.each(FAILURES)(
  'after %s, a cached key keeps its fetchedAt and a new key gets 503',
  async (_name, sendFailure) => {
    const { fetchedAt } = (await relay.sendRequest(WEATHER_PATH)).json();
    relay.overrideProvider(sendFailure);
    relay.advanceMinutes(180);
    const staleForecast = (await relay.sendRequest(WEATHER_PATH)).json();
    expect(staleForecast.fetchedAt).toBe(fetchedAt);
    expect(Date.parse(staleForecast.current.time)).toBeGreaterThan(Date.parse(fetchedAt));
    expect((await relay.sendRequest('/weather?lat=46.5&lon=15.6')).statusCode).toBe(503);

    relay.overrideProvider(null);
    relay.advanceMinutes(6);
    expect((await relay.sendRequest(WEATHER_PATH)).json().fetchedAt).not.toBe(fetchedAt);
  },
);

test('a provider that never answers gives 503', async () => {
  await relay.stopRelay();
  relay = await startRelay({ requestTimeoutMs: 100 });
  relay.overrideProvider(() => {});
  const responses = await Promise.all([WEATHER_PATH, '/radar/frames'].map(relay.sendRequest));
  expect(responses.map(response => response.statusCode)).toEqual([503, 503]);
});

test('a failed key is not requested again at once', async () => {
  relay.overrideProvider(reply => reply.code(500).send());
  await relay.sendRequest(WEATHER_PATH);
  await relay.sendRequest(WEATHER_PATH);
  expect(relay.providerRequests).toHaveLength(1);

  relay.overrideProvider(null);
  relay.advanceMinutes(1);
  expect((await relay.sendRequest(WEATHER_PATH)).statusCode).toBe(200);
});

test.each([403, 429])('status %i suspends the requests for all keys', async status => {
  relay.overrideProvider(reply => reply.code(status).send());
  await relay.sendRequest(WEATHER_PATH);
  relay.advanceMinutes(4);
  await relay.sendRequest('/weather?lat=46.5&lon=15.6');
  expect(relay.providerRequests).toHaveLength(1);
});

test('a burst of keys is queued up to a bound and sent at fewer than 20 requests a second', async () => {
  const startTimeMs = Date.now();
  const responses = await Promise.all(
    Array.from({ length: 160 }, (_, index) => relay.sendRequest(`/weather?lat=46&lon=${index}`)),
  );
  const servedCount = responses.filter(response => response.statusCode === 200).length;
  expect(new Set(responses.map(response => response.statusCode))).toEqual(new Set([200, 503]));
  expect(relay.providerRequests).toHaveLength(servedCount);
  expect(Date.now() - startTimeMs).toBeGreaterThan((servedCount / 20) * 1000);
});

test('absent keys become null, not 0', async () => {
  const timeseries = [0, 1].map(hourOffset => ({
    time: new Date(Date.now() + hourOffset * 3_600_000).toISOString().replace(/:.*/, ':59:59Z'),
    data: { instant: { details: { air_temperature: -2 } } },
  }));
  relay.overrideProvider(reply => reply.send({ properties: { timeseries } }));
  const { current, daily } = (await relay.sendRequest(WEATHER_PATH)).json();
  const expectedNulls = {
    condition: null,
    precipitationMm: null,
    windSpeedMps: null,
    windFromDegrees: null,
  };
  expect(current).toMatchObject({ ...expectedNulls, temperatureC: -2, pressureHpa: null });
  expect(daily).toMatchObject([{ ...expectedNulls, isPartial: true }]);
});

test.each([
  ['lat=&lon=14', 'lat'],
  ['lat=91&lon=14', 'lat'],
  ['lat=46&lon=14,5', 'lon'],
  ['lat=46', 'lon'],
])('the query "%s" gets 400 naming %s', async (query, field) => {
  expect((await relay.sendRequest(`/weather?${query}`)).json()).toMatchObject({
    statusCode: 400,
    field,
  });
  expect(relay.providerRequests).toEqual([]);
});
