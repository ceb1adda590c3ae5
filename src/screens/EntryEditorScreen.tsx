import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { LoadErrorState } from '../components/common/LoadErrorState';
import { LoadingState } from '../components/common/LoadingState';
import { Screen } from '../components/common/Screen';
import { EntryEditor } from '../components/editor/EntryEditor';
import { useEditorSession } from '../hooks/editor/useEditorSession';
import type { StackScreenProps } from '../navigation/routes';

export default function EntryEditorScreen({
  navigation,
  route,
}: StackScreenProps<'EntryEditor'>): ReactElement {
  const { t } = useTranslation();
  const { entryId, preset } = route.params;
  const { data: session, isPending, isError, refetch } = useEditorSession(entryId, preset);

  if (session) {
    return <EntryEditor session={session} />;
  }
  return (
    <Screen
      title={t(`editor.${entryId ? 'savedEntry' : 'newEntry'}.title`)}
      navigationButton="close"
    >
      {isPending && <LoadingState />}
      {isError && <LoadErrorState onRetry={refetch} />}
      {session === null && (
        <EmptyState
          icon="map-marker-off-outline"
          title={t('editor.entryMissing')}
          action={{ label: t('common.back'), variant: 'secondary', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
