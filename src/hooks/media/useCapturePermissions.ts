import { useState } from 'react';
import type { Media } from '../../types/entry';
import { usePermission } from '../common/usePermission';

interface CapturePermission {
  isDenied: boolean;
  isUnavailable: boolean;
  requestAccess(): Promise<boolean>;
}

interface CapturePermissions {
  camera: CapturePermission;
  microphone: CapturePermission;
  isCaptureDisabled(kind: Media['kind']): boolean;
  /** Asks only for what `kind` needs, and resolves to whether all of it is granted. */
  requestCaptureAccess(kind: Media['kind']): Promise<boolean>;
}

function useCapturePermission(name: 'camera' | 'microphone'): CapturePermission {
  const { status, requestPermission } = usePermission(name);
  // After a first refusal Android still reports `requestable`.
  const [wasRefused, setWasRefused] = useState(false);
  return {
    isDenied: status === 'blocked' || (status === 'requestable' && wasRefused),
    isUnavailable: status === 'unavailable',
    async requestAccess() {
      const isGranted = (await requestPermission()) === 'granted';
      setWasRefused(!isGranted);
      return isGranted;
    },
  };
}

export function useCapturePermissions(): CapturePermissions {
  const camera = useCapturePermission('camera');
  const microphone = useCapturePermission('microphone');
  return {
    camera,
    microphone,
    isCaptureDisabled: kind =>
      (kind === 'photo' ? [camera] : [camera, microphone]).some(
        ({ isDenied, isUnavailable }) => isDenied || isUnavailable,
      ),
    requestCaptureAccess: async kind =>
      (await camera.requestAccess()) && (kind === 'photo' || microphone.requestAccess()),
  };
}
