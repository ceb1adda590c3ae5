import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_NOTE_LENGTH } from '../../../contracts/groups';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { ShareDraft } from '../../hooks/group/useShareDraft';
import { useShareSubmission } from '../../hooks/group/useShareSubmission';
import type { LocationFix } from '../../types/geo';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { RadioRow } from '../common/RadioRow';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { LocationFailureDialog } from '../location/LocationFailureDialog';

interface SharePointSheetProps {
  draft: ShareDraft;
  fix: LocationFix | null;
  hasSharedPoint: boolean;
}

export function SharePointSheet({
  draft,
  fix,
  hasSharedPoint,
}: SharePointSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { target, openStep, selectTarget } = draft;
  const submission = useShareSubmission(draft, fix);
  const { inaccurateFix, locationFailure, shareFailure } = submission;
  // Not nested in the sheet: iOS can freeze when an invite link unmounts two modals at once.
  if (locationFailure) {
    return (
      <LocationFailureDialog
        failure={locationFailure}
        onClose={submission.dismissLocationFailure}
      />
    );
  }
  return (
    <Sheet
      title={t('group.share.label')}
      subtitle={t('group.share.subtitle')}
      onClose={draft.closeForm}
      footer={
        <>
          {inaccurateFix && (
            <FieldError
              message={t('group.share.inaccurate', {
                distance: formatDistance(inaccurateFix.accuracyMeters),
              })}
            />
          )}
          <FieldError message={shareFailure && t(`group.share.results.${shareFailure}`)} />
          {shareFailure && hasSharedPoint && (
            <FieldError message={t('group.share.previousPointVisible')} />
          )}
          <Button
            label={t('common.share')}
            isBusy={submission.isBusy}
            onPress={submission.submitDraft}
          />
        </>
      }
    >
      <View role="radiogroup" aria-label={t('group.share.position')}>
        <RadioRow
          icon="crosshairs-gps"
          title={t('group.share.gps')}
          subtitle={
            fix
              ? t('entries.accuracy', { distance: formatDistance(fix.accuracyMeters) })
              : undefined
          }
          isSelected={target.kind === 'gps'}
          onPress={() => selectTarget({ kind: 'gps' })}
        />
        <RadioRow
          icon="map-marker-outline"
          title={t('group.share.map')}
          isSelected={target.kind === 'map'}
          onPress={() => openStep('mapPicker')}
        />
        <RadioRow
          icon="tower-fire"
          title={t('group.share.facility')}
          subtitle={target.kind === 'facility' ? target.title : undefined}
          isSelected={target.kind === 'facility'}
          onPress={() => openStep('facilityPicker')}
        />
      </View>
      <TextField
        label={t('group.share.note')}
        placeholder={t('group.share.notePlaceholder')}
        value={draft.note}
        errorMessage={
          submission.isNoteInvalid
            ? t('group.share.noteInvalid', { maxLength: MAX_NOTE_LENGTH })
            : undefined
        }
        readOnly={submission.isBusy}
        enterKeyHint="done"
        onChangeText={draft.changeNote}
      />
    </Sheet>
  );
}
