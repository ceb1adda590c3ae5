import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery } from '../../hooks/common/useDatabaseQuery';
import { getEntryMedia } from '../../services/media/mediaRepository';
import type { Entry } from '../../types/entry';
import { Banner } from '../common/Banner';
import { Row } from '../common/Row';
import { MediaThumbnail } from './MediaThumbnail';

/** Thumbnails of a saved entry's photos and videos, each opening the viewer. Empty without media. */
export function EntryMediaStrip({ entry }: { entry: Entry }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    data: items = [],
    isError,
    refetch,
  } = useDatabaseQuery(['entryMedia', entry.id], database => getEntryMedia(database, entry.id));

  if (isError) {
    return (
      <Banner
        tone="error"
        message={t('media.loadFailed')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  return items.length === 0 ? null : (
    <Row isWrapping>
      {items.map((item, index) => (
        <MediaThumbnail
          key={item.id}
          item={item}
          index={index}
          onPress={() => navigation.navigate('MediaViewer', { entry, items, initialIndex: index })}
        />
      ))}
    </Row>
  );
}
