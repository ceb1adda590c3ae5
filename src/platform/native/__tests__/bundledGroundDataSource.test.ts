import { bundledGroundDataSource } from '../bundledGroundDataSource';

const mockEvaluateFile = jest.fn(() => ({ precision: 6 }));
jest.mock('../../../../generated/geodata/grounds.json', () => mockEvaluateFile(), {
  virtual: true,
});

test('evaluates the bundled file only when it is requested', async () => {
  expect(mockEvaluateFile).not.toHaveBeenCalled();
  expect(await bundledGroundDataSource.loadGroundData()).toEqual({ precision: 6 });
});
