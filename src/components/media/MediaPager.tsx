import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../context/SettingsContext';
import { useFormatters } from '../../hooks/common/useFormatters';
import { formatDisplayedCoordinates } from '../../services/coordinates/formatCoordinates';
import type { MediaItem } from '../../services/media/mediaFiles';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';

interface MediaPagerProps {
  items: readonly MediaItem[];
  index: number;
  onChange(index: number): void;
}

/** The time and position of the displayed item, between the buttons for the adjacent items. */
export function MediaPager({ items, index, onChange }: MediaPagerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { coordinateFormat } = useSettings().settings;
  const { takenAt, lat, lon } = items[index];
  const hasSeveralItems = items.length > 1;
  return (
    <Row gap="xs">
      {hasSeveralItems && (
        <IconButton
          icon="chevron-left"
          iconSize={32}
          label={t('media.previous')}
          isDisabled={index === 0}
          onPress={() => onChange(index - 1)}
        />
      )}
      <View style={styles.caption}>
        {hasSeveralItems && (
          <AppText variant="caption" color="headingText" isCentered>
            {t('media.position', { number: index + 1, itemCount: items.length })}
          </AppText>
        )}
        <AppText variant="label" isCentered isTabular>
          {formatDateTime(takenAt)}
        </AppText>
        {lat !== null && lon !== null && (
          <AppText variant="caption" color="hintText" isCentered isTabular>
            {formatDisplayedCoordinates({ lat, lon }, coordinateFormat === 'gk' ? 'gk' : 'wgs')}
          </AppText>
        )}
      </View>
      {hasSeveralItems && (
        <IconButton
          icon="chevron-right"
          iconSize={32}
          label={t('media.next')}
          isDisabled={index === items.length - 1}
          onPress={() => onChange(index + 1)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1 },
});
