import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { Unsubscribe } from '../device';

export function keepScreenAwake(): Unsubscribe {
  activateKeepAwake();
  return deactivateKeepAwake;
}
