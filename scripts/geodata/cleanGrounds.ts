import { cleanPolygons } from './cleanPolygons';
import { formatGroundName } from './formatGroundName';
import type { SourceGround } from './sourceGround';

/** The spelling that most grounds of the district use. */
function selectDistrictName(grounds: readonly SourceGround[], districtCode: string): string {
  const names = grounds
    .filter(ground => ground.districtCode === districtCode)
    .map(ground => ground.districtName.replace(/\s+/g, ' '));
  const counts = names.map(name => names.filter(otherName => otherName === name).length);
  return names[counts.indexOf(Math.max(...counts))];
}

export function cleanGrounds(grounds: readonly SourceGround[]): SourceGround[] {
  return grounds.map(ground => {
    const polygons = cleanPolygons(ground.polygons);
    if (polygons.length === 0) {
      throw new Error(`geometry of ground ${ground.code} has no area`);
    }
    return {
      ...ground,
      name: formatGroundName(ground.name),
      districtName: selectDistrictName(grounds, ground.districtCode),
      polygons,
    };
  });
}
