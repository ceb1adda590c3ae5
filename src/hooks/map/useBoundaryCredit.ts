import { useTranslation } from 'react-i18next';
import { useGroundIndex } from '../grounds/useGroundIndex';

export function useBoundaryCredit(): string {
  const { t } = useTranslation();
  return useGroundIndex().data?.isSample ? t('map.sampleBoundaries') : t('map.boundaryCredit');
}
