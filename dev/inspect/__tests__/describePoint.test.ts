import { loadGroundIndex } from '../../../src/services/grounds/loadGroundIndex';
import { createFakeGroundDataSource } from '../../../test/fakes/fakeGroundDataSource';
import { describePoint } from '../describePoint';

const loadFakeIndex = () => loadGroundIndex(createFakeGroundDataSource());

test('describes a point on a Slovenian calendar day, in any process time zone', async () => {
  const outputLine = JSON.stringify(await describePoint('46.06,14.51,2027-01-01', loadFakeIndex));
  expect(JSON.parse(outputLine)).toEqual({
    gkE: expect.closeTo(462_460, -2),
    gkN: expect.closeTo(101_875, -2),
    groundCode: '9004',
    boundaryDistanceMeters: expect.closeTo(2_223, 0),
    civilDawn: expect.stringMatching(/^2027-01-01T06:09:.*Z$/),
    sunrise: expect.stringMatching(/^2027-01-01T06:44:/),
    sunset: expect.stringMatching(/^2027-01-01T15:26:/),
    civilDusk: expect.stringMatching(/^2027-01-01T16:01:/),
    moonrise: expect.stringMatching(/^2027-01-01T00:46:/),
    moonset: expect.stringMatching(/^2027-01-01T10:5[34]:/),
    moonIllumination: expect.closeTo(0.33009, 3),
  });
});

test('reports null for the ground without boundaries, and for GK outside its range', async () => {
  expect(await describePoint('52.52, 13.4', async () => null)).toMatchObject({
    gkE: null,
    gkN: null,
    groundCode: null,
    boundaryDistanceMeters: null,
    sunrise: expect.any(Date),
  });
});

test.each([
  ['46.06', 'point must be'],
  ['46.06,', 'point must be'],
  ['46,06,14,51', 'point must be'],
  ['96,14.51', 'lat must be'],
  ['46.06,14.51,2027-02-30', 'date must be'],
])('rejects %s', async (input, expectedMessage) => {
  await expect(describePoint(input, loadFakeIndex)).rejects.toThrow(expectedMessage);
});
