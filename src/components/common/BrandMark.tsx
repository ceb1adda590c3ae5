import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors, type ColorName } from '../../theme';
import { BRAND_MARK } from '../../theme/brandMark';

interface BrandMarkProps {
  width?: number;
  color?: ColorName;
}

export function BrandMark({ width = 30, color = 'headingText' }: BrandMarkProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * BRAND_MARK.height) / BRAND_MARK.width}
      viewBox={`0 0 ${BRAND_MARK.width} ${BRAND_MARK.height}`}
    >
      <Path
        d={BRAND_MARK.path}
        fill="none"
        stroke={colors[color]}
        strokeWidth={BRAND_MARK.strokeWidth}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
