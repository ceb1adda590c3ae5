import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import type { EntryContent } from '../../types/entry';
import { Icon } from '../common/Icon';
import { ENTRY_TYPE_APPEARANCE, FACILITY_KIND_ICONS } from './entryAppearance';

interface EntryTypeBadgeProps extends Pick<EntryContent, 'type' | 'facilityKind'> {
  size?: number;
}

/** The round symbol of an entry, in list rows and on the map. */
export function EntryTypeBadge({
  type,
  facilityKind,
  size = 40,
}: EntryTypeBadgeProps): ReactElement {
  const { icon, color } = ENTRY_TYPE_APPEARANCE[type];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: colors[color] }]}>
      <Icon
        name={type === 'facility' && facilityKind ? FACILITY_KIND_ICONS[facilityKind] : icon}
        size={Math.round(size * 0.58)}
        color="textOnBright"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.screenBackground,
  },
});
