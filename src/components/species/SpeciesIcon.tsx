import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import type { Species } from '../../types/reference';
import { Silhouette } from './Silhouette';

interface SpeciesIconProps {
  species: Species;
  size?: number;
}

export function SpeciesIcon({ species, size = 48 }: SpeciesIconProps): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Silhouette iconKey={species.iconKey} size={size * 0.78} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.noticeBackground,
  },
});
