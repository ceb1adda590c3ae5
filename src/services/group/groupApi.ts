import type { AxiosRequestConfig } from 'axios';
import {
  groupPointSchema,
  joinResponseSchema,
  pointListSchema,
  type GroupPoint,
  type JoinResponse,
  type MemberParams,
  type PointList,
  type ShareRequest,
} from '../../../contracts/groups';
import type { PlatformServices } from '../../platform/PlatformServices';

const REQUEST_TIMEOUT_MS = 8_000;
/** Also the delay before a failed join or removal is sent again. */
export const POLL_INTERVAL_MS = 5_000;

interface GroupApi {
  joinGroup(code: string, displayName: string): Promise<JoinResponse>;
  putPoint(member: MemberParams, request: ShareRequest): Promise<GroupPoint>;
  deletePoint(member: MemberParams, sequenceNumber: number): Promise<void>;
  getPoints(code: string): Promise<PointList>;
}

export function createGroupApi({
  httpClient,
  backendUrl,
}: Pick<PlatformServices, 'httpClient' | 'backendUrl'>): GroupApi {
  async function sendRequest(path: string, config: AxiosRequestConfig): Promise<unknown> {
    const url = `${backendUrl}/groups/${path}`;
    return (await httpClient.request({ ...config, url, timeout: REQUEST_TIMEOUT_MS })).data;
  }

  return {
    joinGroup: async (code, displayName) =>
      joinResponseSchema.parse(
        await sendRequest(`${code}/join`, { method: 'POST', data: { displayName } }),
      ),
    putPoint: async ({ code, memberId }, data) =>
      groupPointSchema.parse(
        await sendRequest(`${code}/points/${memberId}`, { method: 'PUT', data }),
      ),
    async deletePoint({ code, memberId }, sequenceNumber) {
      await sendRequest(`${code}/points/${memberId}`, {
        method: 'DELETE',
        params: { sequenceNumber },
        // A captive portal answers any request with 200.
        validateStatus: status => status === 204,
      });
    },
    getPoints: async code =>
      pointListSchema.parse(await sendRequest(`${code}/points`, { method: 'GET' })),
  };
}
