import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme';

const CROSSHAIR_PATH = 'M16 3v8M16 21v8M3 16h8M21 16h8';

export function Crosshair(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('map.center')} style={styles.crosshair}>
      <Svg width={32} height={32} strokeLinecap="round">
        <Path d={CROSSHAIR_PATH} stroke={colors.screenBackground} strokeWidth={5} />
        <Path d={CROSSHAIR_PATH} stroke={colors.accent} strokeWidth={2} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  crosshair: { position: 'absolute', top: '50%', left: '50%', margin: -16, pointerEvents: 'none' },
});
