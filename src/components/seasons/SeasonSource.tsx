import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useFormatters } from '../../hooks/common/useFormatters';
import { AppText } from '../common/AppText';

export function SeasonSource(): ReactElement {
  const { t } = useTranslation();
  const { seasonsDecree, version } = usePlatform().referenceContent;
  const { formatDate } = useFormatters();
  return (
    <AppText variant="caption" color="hintText">
      {t('seasons.source', { decree: seasonsDecree, date: formatDate(parseISO(version)) })}
    </AppText>
  );
}
