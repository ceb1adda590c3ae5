import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { ForecastStep } from '../../../contracts/weather';
import { ForecastHour } from './ForecastHour';

function renderStep({ item }: { item: ForecastStep }): ReactElement {
  return <ForecastHour step={item} />;
}

/** A horizontally scrolling row of one-hour or six-hour steps. */
export function ForecastHours({ steps }: { steps: readonly ForecastStep[] }): ReactElement {
  return (
    <FlatList
      horizontal
      tabIndex={0}
      data={steps}
      keyExtractor={step => step.time}
      renderItem={renderStep}
      windowSize={5}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
});
