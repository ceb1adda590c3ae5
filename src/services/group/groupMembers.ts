import { POINT_LIFETIME_MS, type GroupPoint } from '../../../contracts/groups';
import { memberColors } from '../../theme/memberColors';
import { normalizeSearchText } from '../common/searchText';

const MINUTE_MS = 60_000;
const RENEWAL_AGE_MS = 50 * MINUTE_MS;
const SUFFIX_LENGTHS = [2, 3, 4, 6];

export interface GroupMember {
  point: GroupPoint;
  /** The display name, followed by a number when another member has the same one. */
  name: string;
  color: string;
  isOwn: boolean;
  ageMs: number;
  /** Rounded up: from 60 down to 1. */
  remainingMinutes: number;
  isRenewable: boolean;
}

/** Colours and name suffixes come from the id, so that they are the same on every phone. */
function getIdDigits({ id }: GroupPoint): string {
  return String(parseInt(id.slice(-12), 16)).padStart(15, '0');
}

function getUniqueSuffix(point: GroupPoint, sameNamePoints: readonly GroupPoint[]): string {
  const digits = getIdDigits(point);
  const otherDigits = sameNamePoints.filter(other => other !== point).map(getIdDigits);
  return (
    SUFFIX_LENGTHS.map(length => digits.slice(-length)).find(
      suffix => !otherDigits.some(other => other.endsWith(suffix)),
    ) ?? digits
  );
}

/** The members whose points are unexpired at `serverTimeMs`: the user first, then by name. */
export function listMembers(
  points: readonly GroupPoint[],
  ownPointId: string,
  serverTimeMs: number,
): GroupMember[] {
  const pointsByName = new Map<string, GroupPoint[]>();
  for (const point of points) {
    if (Date.parse(point.expiresAt) > serverTimeMs) {
      const nameKey = normalizeSearchText(point.displayName);
      pointsByName.set(nameKey, [...(pointsByName.get(nameKey) ?? []), point]);
    }
  }

  function buildMember(point: GroupPoint, sameNamePoints: GroupPoint[]): GroupMember {
    const isOwn = point.id === ownPointId;
    const ageMs = Math.max(serverTimeMs - Date.parse(point.createdAt), 0);
    const remainingMs = Math.min(Date.parse(point.expiresAt) - serverTimeMs, POINT_LIFETIME_MS);
    const suffix = sameNamePoints.length > 1 ? ` #${getUniqueSuffix(point, sameNamePoints)}` : '';
    const colorIndex = Number(getIdDigits(point)) % memberColors.length;
    return {
      point,
      name: point.displayName + suffix,
      color: memberColors[colorIndex],
      isOwn,
      ageMs,
      remainingMinutes: Math.ceil(remainingMs / MINUTE_MS),
      isRenewable: isOwn && ageMs >= RENEWAL_AGE_MS,
    };
  }

  const members = [...pointsByName]
    .sort(([leftName], [rightName]) => (leftName < rightName ? -1 : 1))
    .flatMap(([, sameNamePoints]) =>
      sameNamePoints
        .map(point => buildMember(point, sameNamePoints))
        .sort((left, right) => (left.name < right.name ? -1 : 1)),
    );
  return [...members.filter(member => member.isOwn), ...members.filter(member => !member.isOwn)];
}
