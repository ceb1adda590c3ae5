import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeRowProblem } from '../../services/exchange/import/describeProblems';
import type { SkippedRow } from '../../services/exchange/import/importTypes';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';

interface SkippedRowListProps {
  skippedRows: readonly SkippedRow[];
  header: ReactElement;
  /** A virtualized list fills its parent and scrolls by itself. */
  isVirtualized: boolean;
}

function SkippedRowItem({ row }: { row: SkippedRow }): ReactElement {
  const { t } = useTranslation();
  const { rowNumber, sheetName } = row;
  return (
    <View accessible style={styles.row}>
      <AppText variant="badge" color="headingText" isTabular>
        {sheetName
          ? t('exchange.sheetRow', { rowNumber, sheetName })
          : t('exchange.row', { rowNumber })}
      </AppText>
      <AppText color="secondaryText">{describeRowProblem(row, t)}</AppText>
    </View>
  );
}

export function SkippedRowList({
  skippedRows,
  header,
  isVirtualized,
}: SkippedRowListProps): ReactElement {
  return isVirtualized ? (
    <FlashList
      data={skippedRows}
      ListHeaderComponent={header}
      renderItem={({ item }) => <SkippedRowItem row={item} />}
      tabIndex={0}
    />
  ) : (
    <View>
      {header}
      {skippedRows.map((row, index) => (
        <SkippedRowItem key={index} row={row} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider },
});
