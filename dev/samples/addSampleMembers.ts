import { createGroupApi } from '../../src/services/group/groupApi';
import { STORED_GROUP_RECORD } from '../../src/services/group/groupRecord';
import { readStoredValue } from '../../src/services/storage/storedValue';
import type { BrowserPlatform } from '../adapters/createBrowserPlatform';

const SAMPLE_MEMBERS = [
  { displayName: 'Janez', note: 'Stojišče 3' },
  { displayName: 'Mojca', note: 'Preža ob potoku' },
  { displayName: 'Janez', note: '' },
  { displayName: 'Tone', note: 'Z gonjači in psi gremo proti grebenu' },
  { displayName: 'Špela', note: 'Zborno mesto' },
];
const RADIUS_DEGREES = { lat: 0.005, lon: 0.007 };

/** Joins the phone's group as other members, who share points in a circle around its position. */
export async function addSampleMembers(platform: BrowserPlatform): Promise<void> {
  const { session } = await readStoredValue(platform.keyValueStore, STORED_GROUP_RECORD);
  if (!session) {
    throw new Error('Join a group in the app first.');
  }
  const { code } = session;
  const api = createGroupApi(platform);
  const center = platform.device.getState().position;
  const firstAngle = Math.random() * 2 * Math.PI;
  for (const [index, member] of SAMPLE_MEMBERS.entries()) {
    const angle = firstAngle + (index / SAMPLE_MEMBERS.length) * 2 * Math.PI;
    const lat = center.lat + RADIUS_DEGREES.lat * Math.cos(angle);
    const lon = center.lon + RADIUS_DEGREES.lon * Math.sin(angle);
    const { memberId } = await api.joinGroup(code, member.displayName);
    await api.putPoint({ code, memberId }, { ...member, lat, lon });
  }
}
