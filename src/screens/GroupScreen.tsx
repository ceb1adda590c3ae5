import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadErrorState } from '../components/common/LoadErrorState';
import { LoadingState } from '../components/common/LoadingState';
import { Screen } from '../components/common/Screen';
import { JoinedGroup } from '../components/group/JoinedGroup';
import { JoinForm } from '../components/group/JoinForm';
import { useGroupClient, useGroupState } from '../context/GroupSessionContext';
import type { StackScreenProps } from '../navigation/routes';

export default function GroupScreen({
  route,
  navigation,
}: StackScreenProps<'Group'>): ReactElement {
  const { t } = useTranslation();
  const { loadRecord } = useGroupClient();
  const { loadStatus, record } = useGroupState();
  const inviteProps = {
    invitedCode: route.params?.code,
    onInviteHandled: () => navigation.setParams({ code: undefined }),
  };

  if (loadStatus !== 'loaded') {
    return (
      <Screen title={t('navigation.Group')}>
        {loadStatus === 'failed' ? <LoadErrorState onRetry={loadRecord} /> : <LoadingState />}
      </Screen>
    );
  }
  return record.session ? (
    <JoinedGroup session={record.session} {...inviteProps} />
  ) : (
    <JoinForm {...inviteProps} />
  );
}
