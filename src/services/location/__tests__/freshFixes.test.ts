import { getFreshFix, MAX_FIX_AGE_MS, watchFreshFixes } from '../freshFixes';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createGps() {
  const stopWatching = jest.fn();
  const watchPosition = jest.fn(() => stopWatching);
  return {
    stopWatching,
    services: { clock: { now: () => new Date() }, location: { watchPosition } },
    reportFix: (lat, ageMs) =>
      watchPosition.mock.calls[0][0]({
        lat,
        lon: 15,
        accuracyMeters: 5,
        timestampMs: Date.now() - ageMs,
      }),
  };
}

test('skips cached fixes and stops the GPS after the first fresh one', async () => {
  const gps = createGps();
  const result = getFreshFix(gps.services);
  gps.reportFix(45, 600_000);
  gps.reportFix(45.5, 598_000);
  gps.reportFix(46, 500);
  expect((await result).fix.lat).toBe(46);
  expect(gps.stopWatching).toHaveBeenCalledTimes(1);
});

test.each([7_200_000, -7_200_000])(
  'accepts a live stream when the device clock is off by %i ms',
  async offsetMs => {
    const gps = createGps();
    const result = getFreshFix(gps.services);
    gps.reportFix(45, offsetMs);
    jest.advanceTimersByTime(2_000);
    gps.reportFix(46, offsetMs);
    expect((await result).fix.lat).toBe(46);
  },
);

test('withdraws a fix when the signal is lost', () => {
  const gps = createGps();
  const onResult = jest.fn();
  watchFreshFixes(gps.services, onResult);
  gps.reportFix(46, 0);
  jest.advanceTimersByTime(MAX_FIX_AGE_MS);
  expect(onResult).toHaveBeenLastCalledWith({ fix: null, failure: 'noFix' });
});
