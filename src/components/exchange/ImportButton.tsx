import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useImport } from '../../hooks/exchange/useImport';
import { Button } from '../common/Button';
import { ImportStatus } from './ImportStatus';

/** A secondary button that runs the whole import flow. */
export function ImportButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const importFlow = useImport();
  return (
    <>
      <Button
        variant="secondary"
        icon="tray-arrow-down"
        label={t('exchange.import')}
        onPress={importFlow.pickDocument}
        style={style}
      />
      <ImportStatus flow={importFlow} />
    </>
  );
}
