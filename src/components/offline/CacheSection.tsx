import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useCacheClearing } from '../../hooks/offline/useCacheClearing';
import { MAX_VIEWED_TILE_BYTES } from '../../services/offline/viewedTileCache';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Section } from '../common/Section';

export function CacheSection(): ReactElement {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  const { cacheBytes, isClearing, startClearing } = useCacheClearing();
  return (
    <Section title={t('offline.cache.title')}>
      <Card>
        {cacheBytes !== undefined && (
          <AppText>{t('offline.cache.size', { size: formatByteSize(cacheBytes) })}</AppText>
        )}
        <AppText variant="caption" color="hintText">
          {t('offline.cache.description', { maxSize: formatByteSize(MAX_VIEWED_TILE_BYTES) })}
        </AppText>
        <Button
          variant="secondary"
          label={t('offline.cache.clear')}
          isBusy={isClearing}
          onPress={startClearing}
        />
      </Card>
    </Section>
  );
}
