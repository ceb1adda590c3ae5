import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePlatform } from '../../context/PlatformContext';
import { getMediaPath, type MediaItem } from '../../services/media/mediaFiles';

export function useMediaUri(item: MediaItem): UseQueryResult<string> {
  const { fileSystem } = usePlatform();
  const path = getMediaPath(fileSystem, item);
  return useQuery({
    queryKey: ['mediaUri', path],
    queryFn: () => fileSystem.getFileUri(path),
    gcTime: 0,
  });
}
