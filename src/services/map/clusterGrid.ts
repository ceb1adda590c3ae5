import type { MapViewport } from '../../platform/map';
import type { GeoBounds, GeoPoint } from '../../types/geo';
import { getDegreesPerPoint, getScreenSize, MAX_FITTING_ZOOM } from './mapCamera';

const CELL_SIZE_POINTS = 48;
/** Cells are square at this latitude. A constant keeps the grid in place while the map is panned. */
const REFERENCE_LATITUDE = 46;
/** The share of the viewport that is added on each side, so that a short pan reveals no gap. */
const MARGIN_RATIO = 0.25;

export interface ClusterGrid {
  /** A whole number of cells. */
  bounds: GeoBounds;
  /** In degrees. */
  cellSize: GeoPoint;
}

function expandToCells(min: number, max: number, cellSize: number): [number, number] {
  const margin = (max - min) * MARGIN_RATIO;
  return [
    Math.floor((min - margin) / cellSize) * cellSize,
    Math.ceil((max + margin) / cellSize) * cellSize,
  ];
}

/** A grid of marker-sized cells around the viewport. Its scale changes at each half zoom level. */
export function getClusterGrid({ bounds, zoom }: MapViewport): ClusterGrid {
  const scale = getDegreesPerPoint(Math.floor(zoom * 2) / 2, REFERENCE_LATITUDE);
  const cellSize = { lat: scale.lat * CELL_SIZE_POINTS, lon: scale.lon * CELL_SIZE_POINTS };
  const [south, north] = expandToCells(bounds.south, bounds.north, cellSize.lat);
  const [west, east] = expandToCells(bounds.west, bounds.east, cellSize.lon);
  return { bounds: { south, west, north, east }, cellSize };
}

/** True when fitting the camera to a cluster's `bounds` zooms in far enough to split the cluster. */
export function canSplitCluster(bounds: GeoBounds, zoom: number): boolean {
  const maxSizePoints = Math.max(...getScreenSize(bounds, MAX_FITTING_ZOOM));
  return Math.round(zoom) < MAX_FITTING_ZOOM && maxSizePoints > CELL_SIZE_POINTS;
}
