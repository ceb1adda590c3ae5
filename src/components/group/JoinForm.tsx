import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useGroupState } from '../../context/GroupSessionContext';
import { useJoinForm } from '../../hooks/group/useJoinForm';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { generateGroupCode } from '../../services/group/groupCode';
import { hasPendingRemoval } from '../../services/group/groupRecord';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { TextField } from '../common/TextField';

interface JoinFormProps {
  invitedCode: string | undefined;
  onInviteHandled(): void;
}

export function JoinForm({ invitedCode, onInviteHandled }: JoinFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { record } = useGroupState();
  const form = useJoinForm(invitedCode, onInviteHandled);
  const codeInputRef = useRef<TextInput>(null);
  const isRetrying = form.status === 'retrying';
  return (
    <Screen
      title={t('navigation.Group')}
      footer={
        <>
          {(isRetrying || !isOnline) && (
            <Banner
              tone="error"
              icon="cloud-off-outline"
              title={isRetrying ? t('group.unavailable') : undefined}
              message={t(isRetrying ? 'group.form.retrying' : 'group.unavailable')}
            />
          )}
          {isRetrying ? (
            <Button variant="secondary" label={t('common.cancel')} onPress={form.cancelJoin} />
          ) : (
            <Button
              label={t('group.form.join')}
              isBusy={form.status === 'joining'}
              onPress={form.submitForm}
            />
          )}
        </>
      }
    >
      <ScrollContent>
        {hasPendingRemoval(record) && (
          <Banner
            icon="eye-outline"
            title={t('group.removal.stillVisible')}
            message={t('group.removal.pending')}
          />
        )}
        <AppText color="secondaryText">{t('group.form.introduction')}</AppText>
        <TextField
          label={t('group.form.name')}
          placeholder={t('group.form.namePlaceholder')}
          value={form.displayName}
          errorMessage={form.isNameInvalid ? t('group.form.nameInvalid') : undefined}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={form.changeName}
          onSubmitEditing={() => codeInputRef.current?.focus()}
        />
        <TextField
          ref={codeInputRef}
          label={t('group.form.code')}
          placeholder={t('group.form.codePlaceholder')}
          hint={t('group.form.codeHint')}
          value={form.code}
          errorMessage={form.isCodeInvalid ? t('group.form.codeInvalid') : undefined}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onChangeText={form.changeCode}
          onSubmitEditing={form.submitForm}
        />
        <Button
          variant="secondary"
          icon="dice-multiple-outline"
          label={t('group.form.generateCode')}
          onPress={() => form.changeCode(generateGroupCode())}
        />
        <Banner tone="info" icon="shield-lock-outline" message={t('group.form.privacy')} />
      </ScrollContent>
    </Screen>
  );
}
