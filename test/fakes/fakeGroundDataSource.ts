// PENDING(geodata)
export function createFakeGroundDataSource() {
  return { loadCatalog: async () => null };
}
