import type { GroundDataSource } from '../groundData';

/** `npm run build:geodata` writes the file. Metro evaluates it on the first `require` call. */
export const bundledGroundDataSource: GroundDataSource = {
  loadGroundData: async () => require('../../../generated/geodata/grounds.json'),
};
