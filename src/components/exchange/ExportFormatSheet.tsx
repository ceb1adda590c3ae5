import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EXPORT_FORMATS, type ExportFormat } from '../../services/exchange/export/exportTypes';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  xlsx: 'file-table-outline',
  json: 'code-json',
  gpx: 'crosshairs-gps',
  kml: 'earth',
};

interface ExportFormatSheetProps {
  title: string;
  listName: string;
  onSelect(format: ExportFormat): void;
  onClose(): void;
}

export function ExportFormatSheet({
  title,
  listName,
  onSelect,
  onClose,
}: ExportFormatSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} subtitle={listName} onClose={onClose}>
      <RowGroup>
        {EXPORT_FORMATS.map(format => (
          <ListRow
            key={format}
            icon={FORMAT_ICONS[format]}
            title={t(`exchange.formats.${format}.name`)}
            subtitle={t(`exchange.formats.${format}.purpose`)}
            trailing={<Icon name="chevron-right" color="outline" />}
            onPress={() => onSelect(format)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="hintText">
        {t('exchange.exportNote')}
      </AppText>
    </Sheet>
  );
}
