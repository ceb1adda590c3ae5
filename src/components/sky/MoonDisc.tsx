import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { SkyDay } from '../../services/sky/skyDay';
import { colors } from '../../theme';

const RADIUS = 20;

/** The limb is a semicircle and the terminator half an ellipse. A waxing moon is lit on the right. */
function buildIlluminatedPath({ moonIllumination, isMoonWaxing }: SkyDay): string {
  const terminatorRadius = (Math.abs(2 * moonIllumination - 1) * RADIUS).toFixed(2);
  const isGibbous = moonIllumination > 0.5;
  return [
    `M0 ${-RADIUS}`,
    `A${RADIUS} ${RADIUS} 0 0 ${Number(isMoonWaxing)} 0 ${RADIUS}`,
    `A${terminatorRadius} ${RADIUS} 0 0 ${Number(isGibbous === isMoonWaxing)} 0 ${-RADIUS}Z`,
  ].join('');
}

export function MoonDisc({ skyDay }: { skyDay: SkyDay }): ReactElement {
  return (
    <Svg aria-hidden width={44} height={44} viewBox="-22 -22 44 44">
      <Circle r={RADIUS + 0.5} fill={colors.screenBackground} stroke={colors.outline} />
      <Path d={buildIlluminatedPath(skyDay)} fill={colors.bodyText} />
    </Svg>
  );
}
