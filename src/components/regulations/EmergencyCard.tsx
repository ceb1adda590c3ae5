import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenUrl } from '../../hooks/common/useOpenUrl';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Dialog } from '../common/Dialog';

export function EmergencyCard(): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const [isConfirming, setIsConfirming] = useState(false);

  function dialEmergencyNumber(): void {
    setIsConfirming(false);
    void openUrl('tel:112');
  }

  return (
    <Card edgeColor="statusError">
      <AppText role="heading" variant="title">
        {t('regulations.emergencyTitle')}
      </AppText>
      <AppText color="secondaryText">{t('regulations.emergencyMessage')}</AppText>
      <Button
        variant="destructive"
        icon="phone"
        label={t('regulations.call')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('regulations.confirmCallTitle')}
          message={t('regulations.confirmCallMessage')}
          actions={[{ label: t('regulations.confirmCall'), onPress: dialEmergencyNumber }]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
