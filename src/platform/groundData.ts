// PENDING(geodata)
export interface GroundDataSource {
  loadCatalog(): Promise<unknown>;
}
