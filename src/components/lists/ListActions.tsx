import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListSummary } from '../../services/lists/listRepository';
import { colors, radii } from '../../theme';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { ListExchangeActions } from '../exchange/ListExchangeActions';

interface ListActionsProps extends ListSummary {
  onAddEntry(): void;
}

/** The footer of List detail. The add button is in it, where a snackbar cannot cover it. */
export function ListActions({ onAddEntry, ...summary }: ListActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <View style={styles.exchangeActions}>
        <ListExchangeActions {...summary} />
      </View>
      {summary.entryCount > 0 && (
        <IconButton
          icon="plus"
          label={t('lists.addEntry')}
          color="textOnBright"
          iconSize={30}
          onPress={onAddEntry}
          style={styles.addButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  exchangeActions: { flex: 1 },
  addButton: { width: 56, height: 56, borderRadius: radii.round, backgroundColor: colors.accent },
});
