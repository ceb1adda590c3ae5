import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import type { Media } from '../../types/entry';
import { Touchable } from '../common/Touchable';

interface ShutterButtonProps {
  kind: Media['kind'];
  isRecording: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function ShutterButton({
  kind,
  isRecording,
  isDisabled,
  onPress,
}: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={isRecording ? t('media.stopRecording') : t(`media.${kind}.capture`)}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={[styles.disc, kind === 'video' && styles.video, isRecording && styles.stop]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 84,
    height: 84,
    borderRadius: radii.round,
    borderWidth: 4,
    borderColor: colors.bodyText,
  },
  disc: { width: 66, height: 66, borderRadius: radii.round, backgroundColor: colors.accent },
  video: { backgroundColor: colors.statusError },
  stop: { width: 34, height: 34, borderRadius: radii.badge },
});
