import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAutomaticPosition } from '../../hooks/editor/useAutomaticPosition';
import { useEntryField } from '../../hooks/editor/useEntryField';
import { isWithinBounds, SLOVENIA_BOUNDS } from '../../services/coordinates/coordinateRanges';
import { findSwappedLocation, resolvePosition } from '../../services/editor/locationInput';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FieldError } from '../common/FieldError';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { CoordinateReadout } from '../location/CoordinateReadout';
import { CoordinateFields } from './CoordinateFields';
import { CurrentPositionButton } from './CurrentPositionButton';
import { MapPositionButton } from './MapPositionButton';
import { PositionSummary } from './PositionSummary';

export function LocationSection(): ReactElement {
  const { t } = useTranslation();
  const { value: location, setValue, errorMessage } = useEntryField('location');
  const emptyStatus = useAutomaticPosition(location);
  const [isExpanded, setIsExpanded] = useState(location.texts !== null);
  const position = resolvePosition(location);
  const swappedLocation = findSwappedLocation(location);
  const hasInvalidText = !position && location.texts !== null;

  return (
    <Section title={t('editor.fields.location')}>
      <Card style={[styles.card, !!errorMessage && !hasInvalidText && styles.invalid]}>
        <Row>
          {!position && emptyStatus === 'searching' && (
            <ActivityIndicator aria-hidden color={colors.headingText} />
          )}
          <View style={styles.summary}>
            {position ? (
              <PositionSummary position={position} />
            ) : (
              <AppText variant="label" color="statusWarning">
                {t(`editor.location.statuses.${emptyStatus}`)}
              </AppText>
            )}
          </View>
          <Button
            variant="text"
            label={
              isExpanded ? t('common.done') : t(`editor.location.${position ? 'change' : 'enter'}`)
            }
            isDisabled={hasInvalidText}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          />
        </Row>
        {isExpanded && (
          <View style={styles.fields}>
            <CoordinateFields />
            {swappedLocation && (
              <Banner
                message={t('editor.location.reversed')}
                action={{
                  label: t('editor.location.swap'),
                  icon: 'swap-vertical',
                  onPress: () => setValue(swappedLocation),
                }}
              />
            )}
          </View>
        )}
        {(isExpanded || (!position && emptyStatus !== 'searching')) && (
          <View style={styles.fields}>
            <MapPositionButton />
            <CurrentPositionButton />
          </View>
        )}
        {position && <CoordinateReadout point={position} />}
      </Card>
      {!hasInvalidText && <FieldError message={errorMessage} />}
      {position && !isWithinBounds(position, SLOVENIA_BOUNDS) && (
        <Banner message={t('editor.location.outsideSlovenia')} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  invalid: { borderColor: colors.statusError },
  summary: { flex: 1, paddingVertical: spacing.sm },
  toggle: { marginRight: -spacing.sm },
  fields: { gap: spacing.md, paddingBottom: spacing.md },
});
