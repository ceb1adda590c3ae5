import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

export function YearSummaryCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="chart-bar"
        title={t('summary.title')}
        subtitle={t('summary.description')}
        trailing={<Icon name="chevron-right" color="hintText" />}
        onPress={() => navigation.navigate('YearSummary')}
      />
    </RowGroup>
  );
}
