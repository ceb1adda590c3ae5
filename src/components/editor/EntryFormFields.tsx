import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntryField } from '../../hooks/editor/useEntryField';
import { useScrollToError } from '../../hooks/editor/useScrollToError';
import { getDetailNames } from '../../services/editor/detailNames';
import type { EditorSession } from '../../services/editor/loadEditorSession';
import { spacing } from '../../theme';
import { ScrollContent } from '../common/ScrollContent';
import { AnimalFields } from './AnimalFields';
import { DetailFields } from './DetailFields';
import { DraftBanner } from './DraftBanner';
import { FormTextField } from './FormTextField';
import { KindFields } from './KindFields';
import { LocationSection } from './LocationSection';
import { MediaSection } from './MediaSection';
import { ScheduleFields } from './ScheduleFields';
import { TitleField } from './TitleField';
import { TypeChips } from './TypeChips';

export function EntryFormFields({ session }: { session: EditorSession }): ReactElement {
  const { scrollViewRef, contentRef, registerSection } = useScrollToError();
  const detailNames = getDetailNames(useEntryField('type').value, session.savedEntry);
  return (
    <ScrollContent ref={scrollViewRef}>
      <View ref={contentRef} collapsable={false} style={styles.fields}>
        <DraftBanner session={session} />
        <TypeChips />
        <KindFields detailNames={detailNames} />
        <View ref={registerSection('title')}>
          <TitleField />
        </View>
        <AnimalFields savedEntry={session.savedEntry} />
        <View ref={registerSection('occurredAt', 'endsAt')} style={styles.fields}>
          <ScheduleFields hasEndTime={detailNames.includes('endsAt')} />
        </View>
        <View ref={registerSection('location')}>
          <LocationSection />
        </View>
        <MediaSection savedMedia={session.savedMedia} />
        <View
          ref={registerSection('description', ...detailNames.filter(name => name !== 'endsAt'))}
          style={styles.fields}
        >
          <DetailFields detailNames={detailNames} />
          <FormTextField name="description" multiline />
        </View>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
