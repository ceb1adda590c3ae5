import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  isSelected: boolean;
  onPress(): void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      isChecked={isSelected}
      trailing={
        isSelected ? (
          <Icon name="radiobox-marked" color="accent" />
        ) : (
          <Icon name="radiobox-blank" color="outline" />
        )
      }
    />
  );
}
