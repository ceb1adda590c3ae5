/* global globalThis, print */
// Gives the Hermes command line the globals that the app has on a phone, and no others. Intl is the
// exception: a phone implements it with OS libraries, and here it has only an unlocalized
// NumberFormat, which the plural rules need.

// Built into the Hermes release that React Native ships.
import 'core-js/modules/es.array.at';
import 'core-js/modules/es.promise.all-settled';
import 'core-js/modules/es.string.at-alternative';
import 'core-js/modules/es.typed-array.at';
import 'core-js/modules/web.atob';
import 'core-js/modules/web.btoa';
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';

const UNPAIRED_SURROGATE = /[\ud800-\udbff][\udc00-\udfff]|([\ud800-\udfff])/g;

globalThis.Intl = {
  NumberFormat: class NumberFormat {
    format(value) {
      return String(value);
    }
  },
};
globalThis.TextEncoder = class TextEncoder {
  encode(text = '') {
    const wellFormedText = text.replace(UNPAIRED_SURROGATE, (match, surrogate) =>
      surrogate ? '\ufffd' : match,
    );
    const byteString = unescape(encodeURIComponent(wellFormedText));
    const bytes = new Uint8Array(byteString.length);
    for (let index = 0; index < byteString.length; index++) {
      bytes[index] = byteString.charCodeAt(index);
    }
    return bytes;
  }
};

// Installed by React Native.
Object.assign(globalThis, {
  global: globalThis,
  window: globalThis,
  self: globalThis,
  navigator: { product: 'ReactNative' },
  console: { debug: print, log: print, info: print, warn: print, error: print },
  performance: { now: Date.now },
  queueMicrotask: callback => void Promise.resolve().then(callback),
  AbortController,
  AbortSignal,
});

// Installed by react-native-get-random-values in index.js.
globalThis.crypto = {
  getRandomValues(array) {
    array.set(array.map(() => Math.random() * 2 ** 32));
    return array;
  },
};
