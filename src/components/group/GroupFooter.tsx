import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGroupActions } from '../../hooks/group/useGroupActions';
import type { ShareDraft } from '../../hooks/group/useShareDraft';
import { spacing } from '../../theme';
import type { GeoPoint } from '../../types/geo';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Row } from '../common/Row';

interface GroupFooterProps {
  draft: ShareDraft;
  /** Undefined while the map is too far out to mark a position. */
  mapCenter: GeoPoint | undefined;
  mayHavePoint: boolean;
}

export function GroupFooter({ draft, mapCenter, mayHavePoint }: GroupFooterProps): ReactElement {
  const { t } = useTranslation();
  const { removePoint } = useGroupActions();

  if (draft.step === 'mapPicker') {
    return (
      <>
        <AppText variant="label" color="secondaryText" isCentered>
          {t(mapCenter ? 'group.share.mapHint' : 'group.share.zoomHint')}
        </AppText>
        <Row style={styles.buttons}>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={() => draft.openStep('form')}
            style={styles.button}
          />
          <Button
            label={t('common.done')}
            isDisabled={!mapCenter}
            onPress={() => mapCenter && draft.selectTarget({ kind: 'map', position: mapCenter })}
            style={styles.button}
          />
        </Row>
      </>
    );
  }
  return (
    <Row style={styles.buttons}>
      <Button
        variant="destructive"
        label={t('group.removal.label')}
        isDisabled={!mayHavePoint}
        onPress={removePoint}
        style={styles.button}
      />
      <Button
        label={t('group.share.label')}
        onPress={() => draft.openStep('form')}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'stretch' },
  button: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
