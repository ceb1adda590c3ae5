import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Wind } from '../../../contracts/weather';
import { Icon } from '../common/Icon';

/** Points downwind, with north at the top. */
export function WindArrow({ wind, size = 18 }: { wind: Wind; size?: number }): ReactElement | null {
  if (wind.windFromDegrees === null || wind.windSpeedMps === 0) {
    return null;
  }
  return (
    <View testID="wind-arrow" style={{ transform: [{ rotate: `${wind.windFromDegrees}deg` }] }}>
      <Icon name="arrow-down" size={size} color="statusInfo" />
    </View>
  );
}
