import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DetailName } from '../../services/editor/detailNames';
import { Row } from '../common/Row';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

const FIELDS: readonly (FormTextFieldProps & { name: DetailName })[] = [
  { name: 'animalCount', inputMode: 'numeric' },
  { name: 'weightKg', inputMode: 'decimal' },
  { name: 'tagNumber', autoCapitalize: 'characters', autoCorrect: false },
  { name: 'cropName' },
  { name: 'areaSquareMeters', inputMode: 'decimal' },
  { name: 'groupCode', autoCapitalize: 'characters', autoCorrect: false },
];

/** The details that are typed rather than picked. */
export function DetailFields({
  detailNames,
}: {
  detailNames: readonly DetailName[];
}): ReactElement | null {
  const fields = FIELDS.filter(({ name }) => detailNames.includes(name));
  return fields.length === 0 ? null : (
    <Row gap="lg" isWrapping style={styles.fields}>
      {fields.map(fieldProps => (
        <FormTextField key={fieldProps.name} {...fieldProps} style={styles.field} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: '45%' },
});
