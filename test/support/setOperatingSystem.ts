import { Platform } from 'react-native';

export function setOperatingSystem(name: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', name);
}
