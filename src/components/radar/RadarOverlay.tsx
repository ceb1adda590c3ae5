import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';
import { SLOVENIA_OUTLINE } from '../../data/sloveniaOutline';
import { TOWNS } from '../../data/towns';
import { projectPoint } from '../../services/radar/radarProjection';
import { colors } from '../../theme';
import type { GeoPoint } from '../../types/geo';
import { AppText } from '../common/AppText';

const LABEL_WIDTH = 90;

interface RadarOverlayProps {
  width: number;
  height: number;
  point: GeoPoint | null;
}

/** The border, the towns and the chosen location, drawn above the frames. */
export const RadarOverlay = memo(function RadarOverlayContent({
  width,
  height,
  point,
}: RadarOverlayProps): ReactElement {
  const size = { width, height };
  const outline = SLOVENIA_OUTLINE.map(vertex => projectPoint(vertex, size)).map(
    ({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`,
  );
  const towns = TOWNS.map(town => ({ ...town, ...projectPoint(town, size) }));
  const marker = point && projectPoint(point, size);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Polygon
          points={outline.join(' ')}
          fill={colors.headingText}
          fillOpacity={0.12}
          stroke={colors.headingText}
          strokeLinejoin="round"
        />
        {towns.map(({ name, x, y }) => (
          <Circle
            key={name}
            cx={x}
            cy={y}
            r={2.5}
            fill={colors.bodyText}
            stroke={colors.screenBackground}
          />
        ))}
        {marker && (
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={8}
            fill={colors.screenBackground}
            stroke={colors.bodyText}
            strokeWidth={1.5}
          />
        )}
        {marker && <Circle cx={marker.x} cy={marker.y} r={4.5} fill={colors.accent} />}
      </Svg>
      {towns.map(({ name, x, y, isLabelAbove }) => (
        <View
          key={name}
          style={[styles.label, { left: x - LABEL_WIDTH / 2, top: y + (isLabelAbove ? -19 : 2) }]}
        >
          <AppText variant="small" allowFontScaling={false} isCentered style={styles.labelText}>
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  label: { position: 'absolute', width: LABEL_WIDTH },
  labelText: {
    textShadowColor: colors.screenBackground,
    textShadowOffset: { width: 0, height: 1 },
    textShadowRadius: 2,
  },
});
