import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandHeading } from '../components/about/BrandHeading';
import { Disclaimer } from '../components/about/Disclaimer';
import { AppText } from '../components/common/AppText';
import { EmptyState } from '../components/common/EmptyState';
import { OnboardingPage } from '../components/onboarding/OnboardingPage';
import { useSettings } from '../context/SettingsContext';
import { usePermission } from '../hooks/common/usePermission';

export default function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const { requestPermission } = usePermission('location');

  function completeOnboarding(): void {
    updateSettings({ onboardingStep: 'complete' });
  }

  if (settings.onboardingStep === 'disclaimer') {
    return (
      <OnboardingPage
        actions={[
          {
            label: t('onboarding.accept'),
            onPress: () => updateSettings({ onboardingStep: 'location' }),
          },
        ]}
      >
        <BrandHeading />
        <Disclaimer />
      </OnboardingPage>
    );
  }
  return (
    <OnboardingPage
      actions={[
        {
          label: t('onboarding.allowLocation'),
          onPress: () => requestPermission().then(completeOnboarding, completeOnboarding),
        },
        { label: t('onboarding.skip'), variant: 'secondary', onPress: completeOnboarding },
      ]}
    >
      <EmptyState
        icon="crosshairs-gps"
        title={t('onboarding.locationTitle')}
        message={t('onboarding.locationMessage')}
      >
        <AppText color="hintText" isCentered>
          {t('onboarding.locationPrivacy')}
        </AppText>
      </EmptyState>
    </OnboardingPage>
  );
}
