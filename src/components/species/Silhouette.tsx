import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { SILHOUETTE_VIEW_BOX, SILHOUETTES } from '../../data/silhouettes';
import { colors } from '../../theme';

interface SilhouetteProps {
  iconKey: string;
  size: number;
}

export function Silhouette({ iconKey, size }: SilhouetteProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={SILHOUETTE_VIEW_BOX}>
      <Path d={SILHOUETTES[iconKey]} fill={colors.headingText} />
    </Svg>
  );
}
