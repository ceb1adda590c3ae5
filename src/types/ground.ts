import type { GeoBounds } from './geo';

export interface HuntingGround {
  groundCode: string;
  name: string;
  district: string;
  areaHectares: number;
  bounds: GeoBounds;
}
