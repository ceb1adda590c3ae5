import { CommonActions, usePreventRemove } from '@react-navigation/native';
import { Suspense, useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/common/EmptyState';
import { LoadingState } from '../components/common/LoadingState';
import { Row } from '../components/common/Row';
import { Screen } from '../components/common/Screen';
import { FlashToggle } from '../components/media/FlashToggle';
import { RecordingTimer } from '../components/media/RecordingTimer';
import { ShutterButton } from '../components/media/ShutterButton';
import { usePlatform } from '../context/PlatformContext';
import { useIsScreenVisible } from '../hooks/common/useIsScreenVisible';
import { useCapture } from '../hooks/media/useCapture';
import type { StackScreenProps } from '../navigation/routes';

export default function CameraScreen({
  navigation,
  route,
}: StackScreenProps<'Camera'>): ReactElement {
  const { t } = useTranslation();
  const { kind, editorRouteKey } = route.params;
  const { CameraView } = usePlatform();
  const isVisible = useIsScreenVisible();
  const { cameraRef, isCapturing, recordingStartedAt, startCapture, stopRecording, capturedItem } =
    useCapture(kind);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isFlashEnabled, setIsFlashEnabled] = useState(false);
  const isRecording = !!recordingStartedAt;
  const title = t(`media.${kind}.name`);

  // Leaving during a recording ends it and keeps the video.
  usePreventRemove(isCapturing && !capturedItem, stopRecording);

  useEffect(() => {
    if (capturedItem) {
      navigation.dispatch({ ...CommonActions.setParams({ capturedItem }), source: editorRouteKey });
      navigation.goBack();
    }
  }, [capturedItem, editorRouteKey, navigation]);

  function handleCameraError(): void {
    setCameraStatus('failed');
    stopRecording();
  }

  if (cameraStatus === 'failed' && !isCapturing) {
    return (
      <Screen title={title} navigationButton="close">
        <EmptyState
          icon="camera-off-outline"
          title={t('media.cameraFailedTitle')}
          message={t('media.cameraFailedMessage')}
          action={{ label: t('common.retry'), onPress: () => setCameraStatus('starting') }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      navigationButton="close"
      footer={
        <Row style={styles.controls}>
          {kind === 'photo' && (
            <FlashToggle isEnabled={isFlashEnabled} onChange={setIsFlashEnabled} />
          )}
          <ShutterButton
            kind={kind}
            isRecording={isRecording}
            isDisabled={!isRecording && (isCapturing || cameraStatus !== 'ready')}
            onPress={isRecording ? stopRecording : () => startCapture({ isFlashEnabled })}
          />
        </Row>
      }
    >
      <View style={StyleSheet.absoluteFill}>
        <ErrorBoundary fallback={null} onError={handleCameraError}>
          <Suspense>
            <CameraView
              ref={cameraRef}
              mode={kind}
              isActive={isVisible || isCapturing}
              onReady={() => setCameraStatus('ready')}
              onError={handleCameraError}
            />
          </Suspense>
        </ErrorBoundary>
      </View>
      {cameraStatus === 'starting' && <LoadingState />}
      {kind === 'video' && <RecordingTimer startedAt={recordingStartedAt} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'center' },
});
