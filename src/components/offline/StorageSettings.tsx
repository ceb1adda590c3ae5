// PENDING(tiles)
export function StorageSettings(): null {
  return null;
}
