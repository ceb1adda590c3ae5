import type { GroundDataSource } from '../../src/platform/groundData';

// PENDING(geodata)
export const browserGroundDataSource: GroundDataSource = { loadCatalog: async () => null };
