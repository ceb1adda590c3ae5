import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEntryField } from '../../hooks/editor/useEntryField';
import { spacing } from '../../theme';
import { FieldError } from '../common/FieldError';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { InstantField } from './InstantField';
import { ListField } from './ListField';

/** The date and time beside the target list, and below them a planned activity's end. */
export function ScheduleFields({ hasEndTime }: { hasEndTime: boolean }): ReactElement {
  const { t } = useTranslation();
  const startField = useEntryField('occurredAt');
  const endField = useEntryField('endsAt');
  return (
    <>
      <View style={styles.start}>
        <Row isWrapping>
          <InstantField name="occurredAt" icon="clock-outline" style={styles.field} />
          <ListField style={styles.field} />
        </Row>
        <FieldError message={startField.errorMessage} />
      </View>
      {hasEndTime && (
        <Section title={t('editor.fields.endsAt')}>
          <InstantField
            name="endsAt"
            icon="clock-end"
            trailing={
              !!endField.value && (
                <IconButton
                  icon="close"
                  color="hintText"
                  label={t('editor.removeEndTime')}
                  onPress={() => endField.setValue(null)}
                />
              )
            }
          />
          <FieldError message={endField.errorMessage} />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  start: { gap: spacing.sm },
  field: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
