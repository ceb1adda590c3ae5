import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import type { PermissionName, PermissionStatus } from '../../platform/device';

interface PermissionState {
  /** Undefined until the first check completes. Checked again whenever the app resumes. */
  status: PermissionStatus | undefined;
  requestPermission(): Promise<PermissionStatus>;
}

export function usePermission(name: PermissionName): PermissionState {
  const { permissions, lifecycle } = usePlatform();
  const queryClient = useQueryClient();
  const { data: status, refetch } = useQuery({
    queryKey: ['permission', name],
    queryFn: () => permissions.checkPermission(name),
    staleTime: 0,
  });

  useEffect(
    () => lifecycle.subscribe(() => lifecycle.isForeground() && refetch()),
    [lifecycle, refetch],
  );

  const requestPermission = useCallback(async () => {
    const queryKey = ['permission', name];
    const nextStatus = await permissions.requestPermission(name);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, nextStatus);
    return nextStatus;
  }, [name, permissions, queryClient]);

  return { status, requestPermission };
}
