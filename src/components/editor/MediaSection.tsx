import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormMedia } from '../../hooks/editor/useFormMedia';
import { useCapturePermissions } from '../../hooks/media/useCapturePermissions';
import type { MediaItem } from '../../services/media/mediaFiles';
import { colors, radii, spacing } from '../../theme';
import { Banner } from '../common/Banner';
import { Dialog } from '../common/Dialog';
import { Icon } from '../common/Icon';
import { PermissionBanner } from '../common/PermissionBanner';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';
import { MediaThumbnail } from '../media/MediaThumbnail';
import { CaptureTile } from './CaptureTile';

const MEDIA_KINDS = ['photo', 'video'] as const;

export function MediaSection({ savedMedia }: { savedMedia: readonly MediaItem[] }): ReactElement {
  const { t } = useTranslation();
  const { items, openCamera, openViewer, removeItem } = useFormMedia(savedMedia);
  const permissions = useCapturePermissions();
  const [itemToRemove, setItemToRemove] = useState<MediaItem | null>(null);
  // Without the camera, the state of the microphone makes no difference.
  const deviceName = permissions.isCaptureDisabled('photo') ? 'camera' : 'microphone';
  const { isDenied, isUnavailable } = permissions[deviceName];

  function confirmRemoval(item: MediaItem): void {
    setItemToRemove(null);
    removeItem(item);
  }

  return (
    <Section title={t('editor.fields.media')}>
      <Row isWrapping>
        {MEDIA_KINDS.map(kind => (
          <CaptureTile
            key={kind}
            kind={kind}
            isDisabled={permissions.isCaptureDisabled(kind)}
            onPress={async () => (await permissions.requestCaptureAccess(kind)) && openCamera(kind)}
          />
        ))}
        {items.map((item, index) => (
          <View key={item.id}>
            <MediaThumbnail item={item} index={index} onPress={() => openViewer(index)} />
            <Touchable
              aria-label={t(`media.${item.kind}.remove`, { number: index + 1 })}
              onPress={() => setItemToRemove(item)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={18} />
              </View>
            </Touchable>
          </View>
        ))}
      </Row>
      {isDenied && <PermissionBanner message={t(`media.denied.${deviceName}`)} />}
      {isUnavailable && <Banner tone="info" message={t(`media.unavailable.${deviceName}`)} />}
      {itemToRemove && (
        <Dialog
          title={t(`media.${itemToRemove.kind}.removeTitle`)}
          message={t('media.removeMessage')}
          actions={[
            {
              label: t('media.remove'),
              variant: 'destructive',
              onPress: () => confirmRemoval(itemToRemove),
            },
          ]}
          onClose={() => setItemToRemove(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  removeButton: { position: 'absolute', right: 0, alignItems: 'flex-end', padding: spacing.xs },
  removeIcon: {
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.translucentBackground,
  },
});
