import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGroupActions } from '../../hooks/group/useGroupActions';
import type { GroupPoints } from '../../hooks/group/useGroupPoints';
import { isWithinBounds } from '../../services/coordinates/coordinateRanges';
import type { GroupMember } from '../../services/group/groupMembers';
import { colors, spacing } from '../../theme';
import type { GeoBounds, LocationFix } from '../../types/geo';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { MemberListFooter } from './MemberListFooter';
import { MemberRow } from './MemberRow';

// Anchoring on the first visible row would scroll the user's new point out of view.
const SCROLL_ANCHORING = { disabled: true };

interface MemberPanelProps {
  code: string;
  points: GroupPoints;
  mapBounds: GeoBounds | undefined;
  fix: LocationFix | null;
  selectedPointId: string | undefined;
  onMemberPress(member: GroupMember): void;
  onShowAll(): void;
}

export function MemberPanel({
  code,
  points,
  mapBounds,
  fix,
  selectedPointId,
  onMemberPress,
  onShowAll,
}: MemberPanelProps): ReactElement {
  const { t } = useTranslation();
  const { shareInvite } = useGroupActions();
  const [isExpanded, setIsExpanded] = useState(true);
  const listRef = useRef<FlashListRef<GroupMember>>(null);
  const { members, isStale } = points;
  const offScreenCount = members.filter(
    ({ point }) => mapBounds && !isWithinBounds(point, mapBounds),
  ).length;

  const scrollToSelection = useEffectEvent(() => {
    const index = members.findIndex(member => member.point.id === selectedPointId);
    if (index >= 0) {
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
    }
  });
  useEffect(() => scrollToSelection(), [selectedPointId]);

  return (
    <View style={[styles.panel, isExpanded && styles.expanded]}>
      <Row style={styles.header}>
        <View style={styles.title}>
          <AppText variant="title" selectable maxFontSizeMultiplier={1.3}>
            {code}
          </AppText>
          <AppText variant="caption" color="hintText">
            {points.snapshotAgeMs === null
              ? t('group.form.code')
              : t('group.members.pointCount', { count: members.length })}
          </AppText>
          {offScreenCount > 0 && (
            <AppText variant="caption" color="statusWarning">
              {t('group.members.offScreen', { pointCount: offScreenCount })}
            </AppText>
          )}
        </View>
        <IconButton
          icon="account-plus-outline"
          label={t('group.invite.label')}
          onPress={() => shareInvite(code)}
        />
        <IconButton
          icon="fit-to-screen-outline"
          label={t('group.members.showAll')}
          isDisabled={members.length === 0}
          onPress={onShowAll}
        />
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'chevron-up'}
          label={t(isExpanded ? 'group.members.hideList' : 'group.members.showList')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
      {isExpanded && (
        <FlashList
          ref={listRef}
          data={members}
          keyExtractor={member => member.point.id}
          renderItem={({ item }) => (
            <MemberRow
              member={item}
              fix={fix}
              isStale={isStale}
              isSelected={item.point.id === selectedPointId}
              onPress={() => onMemberPress(item)}
            />
          )}
          ListFooterComponent={
            <MemberListFooter points={points} hasFix={!!fix} onInvite={() => shareInvite(code)} />
          }
          maintainVisibleContentPosition={SCROLL_ANCHORING}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.cardBackground },
  expanded: { flex: 0.85 },
  header: {
    gap: 0,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  title: { flex: 1, paddingVertical: spacing.xs },
});
