import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { ImportResult } from '../../services/exchange/import/importDocument';
import { spacing, type ColorName } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Row';

interface SummaryLineProps {
  text: string;
  icon?: IconName;
  color?: ColorName;
}

function SummaryLine({
  text,
  icon = 'information-outline',
  color,
}: SummaryLineProps): ReactElement {
  return (
    <Row>
      <Icon name={icon} color={color ?? 'hintText'} />
      <AppText
        variant={color ? 'title' : 'caption'}
        color={color ?? 'hintText'}
        style={styles.text}
      >
        {text}
      </AppText>
    </Row>
  );
}

export function ImportSummary({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { entryCount, skippedRows, ignoredColumns = [], ignoredSheets = [] } = result;
  const skippedRowCount = skippedRows.length;
  return (
    <View aria-live="polite" style={styles.summary}>
      {entryCount > 0 && (
        <SummaryLine
          icon="check-circle-outline"
          color="statusOpen"
          text={t('exchange.entriesImported', {
            count: entryCount,
            amount: formatNumber(entryCount),
          })}
        />
      )}
      {ignoredColumns.length > 0 && (
        <SummaryLine text={t('exchange.ignoredColumns', { names: ignoredColumns.join(', ') })} />
      )}
      {ignoredSheets.length > 0 && (
        <SummaryLine text={t('exchange.ignoredSheets', { names: ignoredSheets.join(', ') })} />
      )}
      {result.abroadEntryCount > 0 && (
        <SummaryLine
          icon="map-marker-alert-outline"
          color="statusWarning"
          text={t('exchange.entriesAbroad', { amount: formatNumber(result.abroadEntryCount) })}
        />
      )}
      {skippedRowCount > 0 && (
        <SummaryLine
          icon="alert-outline"
          color="statusWarning"
          text={t('exchange.rowsSkipped', {
            count: skippedRowCount,
            amount: formatNumber(skippedRowCount),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingBottom: spacing.sm },
  text: { flex: 1 },
});
