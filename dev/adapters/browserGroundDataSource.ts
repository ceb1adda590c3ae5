import axios from 'axios';
import type { GroundData, GroundDataSource } from '../../src/platform/groundData';

export const browserGroundDataSource: GroundDataSource = {
  loadGroundData: async () => (await axios.get<GroundData>('/grounds.json')).data,
};
