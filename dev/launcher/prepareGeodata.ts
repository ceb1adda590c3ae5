// PENDING(geodata)
/** Resolves to the directory whose files the preview serves at its root. */
export async function prepareGeodata(_options: { isLive: boolean }): Promise<string | false> {
  return false;
}
