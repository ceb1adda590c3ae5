import type { ReactElement } from 'react';
import { Chip } from '../common/Chip';
import { Row } from '../common/Row';
import { Section } from '../common/Section';

interface OptionChipsProps<Option> {
  title: string;
  options: readonly Option[];
  getLabel(option: Option): string;
  value: Option | null;
  setValue(value: Option | null): void;
}

/** An optional choice: pressing the selected chip clears it. */
export function OptionChips<Option>({
  title,
  options,
  getLabel,
  value,
  setValue,
}: OptionChipsProps<Option>): ReactElement {
  return (
    <Section title={title}>
      <Row role="radiogroup" aria-label={title} isWrapping>
        {options.map(option => (
          <Chip
            key={getLabel(option)}
            label={getLabel(option)}
            isSelected={option === value}
            onPress={() => setValue(option === value ? null : option)}
          />
        ))}
      </Row>
    </Section>
  );
}
