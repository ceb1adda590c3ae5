import { encode } from '@mapbox/polyline';
import polylabel from 'polylabel';
import {
  LEVEL_TOLERANCES_METERS,
  type EncodedRegion,
  type GroundData,
} from '../../src/platform/groundData';
import type { GeoBounds, GeoPoint } from '../../src/types/geo';
import { buildTopology, joinArcs, type ArcPolygons } from './buildTopology';
import { COORDINATE_PRECISION, projectToMeters, roundCoordinate, ruler } from './planarGeometry';
import { simplifyArcs } from './simplifyArcs';
import type { Position, Ring, SourceGround } from './sourceGround';

const LABEL_PRECISION_METERS = 100;

function getBounds(positions: Position[]): GeoBounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const [lon, lat] of positions) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

function findLabelPoint(polygons: Ring[][]): GeoPoint {
  const [largestPolygon] = polygons.toSorted((left, right) => ruler.area(right) - ruler.area(left));
  const [x, y] = polylabel(
    largestPolygon.map(ring => ring.map(projectToMeters)),
    LABEL_PRECISION_METERS,
  );
  return { lat: roundCoordinate(y / ruler.ky), lon: roundCoordinate(x / ruler.kx) };
}

function encodeArc(arc: Position[]): string {
  const path = arc.map(([lon, lat]): [number, number] => [lat, lon]);
  return encode(path, COORDINATE_PRECISION);
}

/** Builds the districts and every level of detail from clean grounds. */
export function encodeGrounds(sourceGrounds: readonly SourceGround[]): GroundData {
  const sortedGrounds = sourceGrounds.toSorted((left, right) =>
    left.code.localeCompare(right.code),
  );
  const { arcs, getGroundPolygons, mergeGrounds } = buildTopology(sortedGrounds);
  const grounds = sortedGrounds.map(ground => ({
    code: ground.code,
    name: ground.name,
    district: ground.districtName,
    areaHectares: ground.areaHectares,
    polygons: getGroundPolygons(ground),
  }));
  const districts = [...new Set(sortedGrounds.map(ground => ground.districtCode))].map(code => {
    const members = sortedGrounds.filter(ground => ground.districtCode === code);
    return { code, name: members[0].districtName, polygons: mergeGrounds(members) };
  });
  const allRings = [...grounds, ...districts].flatMap(region => region.polygons.flat());
  const arcsByLevel = LEVEL_TOLERANCES_METERS.map(toleranceMeters =>
    simplifyArcs(arcs, allRings, toleranceMeters),
  );

  function measureRegion(
    arcPolygons: ArcPolygons,
  ): Pick<EncodedRegion, 'bounds' | 'labelPoint' | 'vertexCounts'> {
    const polygons = arcPolygons.map(rings => rings.map(ring => joinArcs(arcs, ring)));
    return {
      bounds: getBounds(polygons.flat(2)),
      labelPoint: findLabelPoint(polygons),
      vertexCounts: arcsByLevel.map(levelArcs =>
        arcPolygons.flat().reduce((sum, ring) => sum + joinArcs(levelArcs, ring).length - 1, 0),
      ),
    };
  }

  return {
    grounds: grounds.map(ground => ({ ...ground, ...measureRegion(ground.polygons) })),
    districts: districts.map(district => ({ ...district, ...measureRegion(district.polygons) })),
    precision: COORDINATE_PRECISION,
    arcsByLevel: arcsByLevel.map(levelArcs => levelArcs.map(encodeArc)),
  };
}
