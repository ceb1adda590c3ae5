import { Linking, Platform } from 'react-native';
import type { IncomingLinks, LinkOpener } from '../exchange';

export const nativeLinkOpener: LinkOpener = {
  openUrl: url => Linking.openURL(url),
  openMapsApp({ lat, lon, label }) {
    const position = `${lat.toFixed(6)},${lon.toFixed(6)}`;
    // Parentheses delimit the label of a geo: URI.
    const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
    return Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?ll=${position}&q=${encodedLabel}`
        : `geo:${position}?q=${position}(${encodedLabel})`,
    );
  },
};

export const nativeIncomingLinks: IncomingLinks = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
