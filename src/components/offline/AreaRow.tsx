import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAreaActions } from '../../hooks/offline/useAreaActions';
import type { OfflineArea } from '../../services/offline/offlineArea';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Row';
import { AreaStatusText } from './AreaStatusText';
import { DeleteAreaDialog } from './DeleteAreaDialog';

interface AreaRowProps {
  area: OfflineArea;
  /** Defaults to the name of the ground. */
  title?: string;
}

export function AreaRow({ area, title = area.groundName }: AreaRowProps): ReactElement {
  const { t } = useTranslation();
  const { pauseDownload, resumeDownload, deleteArea } = useAreaActions(area);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { status, partNumber } = area;
  const appendPartNumber = (text: string): string =>
    partNumber === null ? text : t('offline.partName', { name: text, partNumber });
  const name = appendPartNumber(area.groundName);
  const isUnfinished = status !== 'complete' && status !== 'deleting';

  return (
    <View style={styles.container}>
      <Row gap="xs">
        <View accessible style={styles.text}>
          <AppText>{appendPartNumber(title)}</AppText>
          <AreaStatusText area={area} />
        </View>
        {status === 'downloading' && (
          <IconButton icon="pause" label={t('offline.pause', { name })} onPress={pauseDownload} />
        )}
        {isUnfinished && status !== 'downloading' && (
          <IconButton
            icon="download"
            color="accent"
            label={t('offline.resume', { name })}
            onPress={resumeDownload}
          />
        )}
        <IconButton
          icon="delete-outline"
          label={t(isUnfinished ? 'offline.cancel' : 'offline.delete', { name })}
          isDisabled={status === 'deleting'}
          onPress={() => setIsDialogOpen(true)}
        />
      </Row>
      {isUnfinished && <ProgressBar label={name} fraction={area.progressPercent / 100} />}
      {isDialogOpen && (
        <DeleteAreaDialog
          name={name}
          isUnfinished={isUnfinished}
          onDelete={deleteArea}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  text: { flex: 1 },
});
