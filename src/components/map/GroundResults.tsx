import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinTextParts } from '../../services/entries/formatEntry';
import type { HuntingGround } from '../../types/ground';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';

/** Few enough to leave the matching entries in view. */
const INITIAL_ROW_COUNT = 4;
const ADDED_ROW_COUNT = 20;

interface GroundResultsProps {
  grounds: readonly HuntingGround[];
  onGroundPress(ground: HuntingGround): void;
}

export function GroundResults({ grounds, onGroundPress }: GroundResultsProps): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <View>
      <SectionTitle title={t('map.search.grounds')} />
      {grounds.slice(0, rowCount).map(ground => (
        <ListRow
          key={ground.groundCode}
          icon="vector-polygon"
          title={ground.name}
          subtitle={joinTextParts([ground.groundCode, ground.district])}
          onPress={() => onGroundPress(ground)}
        />
      ))}
      {grounds.length > rowCount && (
        <Button
          variant="text"
          label={t('map.search.moreGrounds')}
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </View>
  );
}
