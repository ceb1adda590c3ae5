import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import { migrateDatabase } from '../../services/storage/migrateDatabase';
import { LoadErrorState } from './LoadErrorState';

/** Renders `children` once the database schema is current. */
export function MigrationGuard({ children }: { children: ReactNode }): ReactNode {
  const { database } = usePlatform();
  const { isSuccess, isError, refetch } = useQuery({
    queryKey: ['migration'],
    queryFn: () => migrateDatabase(database).then(() => true),
  });
  if (isError) {
    return <LoadErrorState onRetry={refetch} />;
  }
  return isSuccess && children;
}
