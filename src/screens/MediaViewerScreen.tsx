import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { MediaContent } from '../components/media/MediaContent';
import { MediaPager } from '../components/media/MediaPager';
import { ShareLocationDialog } from '../components/media/ShareLocationDialog';
import { ZoomableView } from '../components/media/ZoomableView';
import { useEntrySharing } from '../hooks/media/useEntrySharing';
import type { StackScreenProps } from '../navigation/routes';

export default function MediaViewerScreen({
  route,
}: StackScreenProps<'MediaViewer'>): ReactElement {
  const { t } = useTranslation();
  const { entry, items, initialIndex } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const item = items[index];
  const { startSharing, isSharing, locationPrompt } = useEntrySharing(entry, item);
  const ContentFrame = item.kind === 'photo' ? ZoomableView : Fragment;

  return (
    <Screen
      title={entry.title}
      footer={
        <>
          <MediaPager items={items} index={index} onChange={setIndex} />
          <Button
            icon="share-variant"
            label={t('common.share')}
            isBusy={isSharing}
            onPress={startSharing}
          />
        </>
      }
    >
      <ContentFrame key={item.id}>
        <MediaContent
          item={item}
          variant="player"
          errorState={
            <EmptyState
              icon="image-broken-variant"
              title={t(`media.${item.kind}.unreadable`)}
              message={t('media.unreadableMessage')}
            />
          }
        />
      </ContentFrame>
      {locationPrompt && <ShareLocationDialog {...locationPrompt} />}
    </Screen>
  );
}
