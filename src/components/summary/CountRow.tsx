import type { ReactElement } from 'react';
import { useFormatters } from '../../hooks/common/useFormatters';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { Row } from '../common/Row';

interface CountRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  count: number;
  isTotal?: boolean;
  onPress(): void;
}

/** Opens its entries, unless `count` is 0. */
export function CountRow({ count, isTotal, onPress, ...rowProps }: CountRowProps): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <ListRow
      {...rowProps}
      onPress={count > 0 ? onPress : undefined}
      trailing={
        <Row gap="xs">
          <AppText
            variant={isTotal ? 'header' : 'title'}
            color={isTotal ? 'accent' : 'bodyText'}
            isTabular
          >
            {formatNumber(count)}
          </AppText>
          <Icon name="chevron-right" color={count > 0 ? 'hintText' : 'transparent'} />
        </Row>
      }
    />
  );
}
