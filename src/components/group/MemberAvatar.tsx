import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GroupMember } from '../../services/group/groupMembers';
import { colors, radii } from '../../theme';
import { AppText } from '../common/AppText';

const STALE_OPACITY = 0.5;

interface MemberAvatarProps {
  member: GroupMember;
  size: number;
  isStale: boolean;
}

export function MemberAvatar({ member, size, isStale }: MemberAvatarProps): ReactElement {
  const [initial] = Array.from(member.name);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: member.color },
        member.isOwn && styles.own,
        isStale && styles.stale,
      ]}
    >
      <AppText variant="badge" color="textOnBright" allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.screenBackground,
  },
  own: { borderColor: colors.textOnPrimary },
  stale: { opacity: STALE_OPACITY },
});
