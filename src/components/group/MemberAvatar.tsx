import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GroupMember } from '../../services/group/groupMembers';
import { colors, radii } from '../../theme';
import { AppText } from '../common/AppText';

interface MemberAvatarProps {
  member: GroupMember;
  size: number;
  isStale: boolean;
}

export function MemberAvatar({ member, size, isStale }: MemberAvatarProps): ReactElement {
  const [initial] = Array.from(member.name.toUpperCase());
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size }, member.isOwn && styles.own]}
    >
      <View style={[styles.disc, { backgroundColor: member.color }, isStale && styles.stale]}>
        <AppText variant="badge" color="textOnBright" allowFontScaling={false}>
          {initial}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.screenBackground,
    backgroundColor: colors.screenBackground,
  },
  own: { borderColor: colors.textOnPrimary },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  stale: { opacity: 0.55 },
});
