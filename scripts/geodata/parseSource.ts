import proj4 from 'proj4';
import { z } from 'zod';
import { isWithinBounds, SLOVENIA_BOUNDS } from '../../src/services/coordinates/coordinateRanges';
import { roundCoordinate } from './planarGeometry';
import type { Position, SourceGround } from './sourceGround';

/** EPSG:3794, the national grid D96/TM. */
const D96_TM_DEFINITION =
  '+proj=tmerc +lat_0=0 +lon_0=15 +k=0.9999 +x_0=500000 +y_0=-5000000 +ellps=GRS80 +units=m +no_defs';

/** Restores the leading zeros of a code that was exported as a number. */
function createCodeSchema(digitCount: number): z.ZodType<string> {
  return z.coerce
    .string()
    .trim()
    .regex(new RegExp(`^\\d{1,${digitCount}}$`), `must be a code of up to ${digitCount} digits`)
    .transform(code => code.padStart(digitCount, '0'));
}

const polygonSchema = z.array(z.array(z.array(z.number()).min(2))).min(1);

const sourceSchema = z.object({
  crs: z.object({ properties: z.object({ name: z.string() }) }).nullish(),
  /** A WFS server reports the total here, or "unknown". */
  numberMatched: z.union([z.number(), z.string()]).optional(),
  features: z
    .array(
      z.object({
        properties: z.object({
          lov: createCodeSchema(4),
          lov_naziv: z.string().trim().min(1),
          luo: createCodeSchema(2),
          luo_naziv: z.string().trim().min(1),
          povrsina: z.coerce.number().positive(),
        }),
        geometry: z.discriminatedUnion('type', [
          z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
          z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema) }),
        ]),
      }),
    )
    .min(1),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    // A WFS server reports an error as XML with status 200.
    const excerpt = text
      .slice(0, 5_000)
      .replace(/(<[^>]*>|\s)+/g, ' ')
      .trim()
      .slice(0, 200);
    throw new Error(
      text.trimStart().startsWith('<')
        ? `expected GeoJSON, received XML or HTML: ${excerpt}`
        : `expected GeoJSON, received invalid JSON: ${(error as Error).message}`,
    );
  }
}

function createWgsConverter(crsName = 'CRS84'): (coordinates: number[]) => number[] {
  if (/\b(4326|CRS84)$/.test(crsName)) {
    return coordinates => coordinates;
  }
  if (/\b3794$/.test(crsName)) {
    const converter = proj4(D96_TM_DEFINITION, 'EPSG:4326');
    return coordinates => converter.forward(coordinates);
  }
  throw new Error(`crs must be EPSG:4326 or EPSG:3794, received ${crsName}`);
}

/** Validates a GeoJSON feature collection of hunting grounds and converts it to WGS84. */
export function parseSource(text: string): SourceGround[] {
  const result = sourceSchema.safeParse(parseJson(text));
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new Error(`${path.join('.') || 'document'}: ${message}`);
  }
  const { crs, numberMatched, features } = result.data;
  if (Number(numberMatched) > features.length) {
    throw new Error(`expected ${numberMatched} features, received only ${features.length}`);
  }
  const convertToWgs = createWgsConverter(crs?.properties.name);
  const groundCodes = new Set<string>();

  return features.map(({ properties, geometry }) => {
    const code = properties.lov;
    if (groundCodes.has(code)) {
      throw new Error(`lov must be unique, received ${code} twice`);
    }
    groundCodes.add(code);

    function convertPosition(coordinates: number[]): Position {
      const [lon, lat] = convertToWgs(coordinates);
      if (!isWithinBounds({ lat, lon }, SLOVENIA_BOUNDS)) {
        throw new Error(
          `position ${coordinates} of ground ${code} is outside Slovenia: check crs and the axis order`,
        );
      }
      return [roundCoordinate(lon), roundCoordinate(lat)];
    }

    const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    return {
      code,
      name: properties.lov_naziv,
      districtCode: properties.luo,
      districtName: properties.luo_naziv,
      areaHectares: properties.povrsina,
      polygons: polygons.map(rings => rings.map(ring => ring.map(convertPosition))),
    };
  });
}
