import { createRectangleRing } from '../fakes/fakeGroundDataSource';

export function buildGroundFeature(
  properties: object = {},
  ring: number[][] = createRectangleRing(14.9, 45.9, 15, 46),
) {
  return {
    type: 'Feature',
    properties: {
      lov: '9001',
      lov_naziv: 'BUKOV GAJ',
      luo: '90',
      luo_naziv: 'Vzhodno',
      povrsina: 8_600,
      ...properties,
    },
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
}

export function buildSourceText(features: object[] = [buildGroundFeature()], members: object = {}) {
  return JSON.stringify({ type: 'FeatureCollection', features, ...members });
}

/** As a WFS server replies in EPSG:3794. */
export function buildProjectedSourceText() {
  const ring = createRectangleRing(500_000, 100_000, 505_000, 105_000);
  return buildSourceText([buildGroundFeature({ lov: '9002' }, ring)], {
    numberMatched: 1,
    crs: { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::3794' } },
  });
}
