import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEntryEditor } from '../../hooks/editor/useEntryEditor';
import type { EditorSession } from '../../services/editor/loadEditorSession';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { FieldError } from '../common/FieldError';
import { Screen } from '../common/Screen';
import { EntryFormFields } from './EntryFormFields';

export function EntryEditor({ session }: { session: EditorSession }): ReactElement {
  const { t } = useTranslation();
  const editor = useEntryEditor(session);
  const mode = session.savedEntry ? 'savedEntry' : 'newEntry';
  const draftError = editor.hasDraftFailed ? t('editor.draftFailed') : undefined;

  return (
    <Screen
      title={t(`editor.${mode}.title`)}
      navigationButton="close"
      footer={
        <>
          <FieldError message={editor.hasSaveFailed ? t('editor.saveFailed') : draftError} />
          <Button
            label={t('common.save')}
            isBusy={editor.formMethods.formState.isSubmitting}
            onPress={editor.submitForm}
          />
        </>
      }
    >
      <FormProvider {...editor.formMethods}>
        <EntryFormFields session={session} />
      </FormProvider>
      {editor.isLeaveRequested && (
        <Dialog
          title={t(`editor.${mode}.discardTitle`)}
          message={t(`editor.${mode}.discardMessage`)}
          closeLabel={t('editor.keepEditing')}
          actions={[
            { label: t('editor.discard'), variant: 'destructive', onPress: editor.discardChanges },
          ]}
          onClose={editor.cancelLeave}
        />
      )}
    </Screen>
  );
}
