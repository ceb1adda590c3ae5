import { createGroundIndex } from '../../../src/services/grounds/groundIndex';

/** The preview has real or sample grounds, so tests take their expected values from here. */
export async function loadPreviewGrounds(previewUrl: string) {
  const response = await fetch(new URL('/grounds.json', previewUrl));
  return createGroundIndex(await response.json());
}
