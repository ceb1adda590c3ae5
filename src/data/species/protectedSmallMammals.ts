import type { Species } from '../../types/reference';

export const PROTECTED_SMALL_MAMMALS: readonly Species[] = [
  {
    id: 'beaver',
    nameSl: 'Evropski bober',
    nameEn: 'Beaver',
    latin: 'Castor fiber',
    category: 'smallGame',
    iconKey: 'beaver',
    protected: true,
    description: {
      sl: 'Največji evropski glodavec, s širokim, ploščatim, luskastim repom in temnimi brki. Med plavanjem mu iz vode navadno gleda le glava. Izdajo ga koničasto obglodana debla in jezovi.',
      en: 'Europe’s largest rodent, with a broad, flat, scaly tail and dark whiskers. It usually swims with only its head above the water. Trunks gnawed to a point and dams give it away.',
    },
    size: {
      sl: 'Trup 80–100 cm, rep 30–35 cm, teža 18–30 kg',
      en: 'Body 80–100 cm, tail 30–35 cm, 18–30 kg',
    },
    habitat: {
      sl: 'Reke z vrbami in topoli, zlasti Krka, Sotla, Sava, Drava in Mura',
      en: 'Rivers lined with willow and poplar, notably the Krka, Sotla, Sava, Drava and Mura',
    },
    matingSeason: { sl: 'Od januarja do marca', en: 'January to March' },
  },
  {
    id: 'red-squirrel',
    nameSl: 'Navadna veverica',
    nameEn: 'Red squirrel',
    latin: 'Sciurus vulgaris',
    category: 'smallGame',
    iconKey: 'red-squirrel',
    protected: true,
    description: {
      sl: 'Rdeče rjava do skoraj črna, z belim trebuhom in dolgim, košatim repom; pozimi ima na uhljih čopke. V nasprotju s polhom je dejavna podnevi.',
      en: 'Red-brown to almost black, with a white belly, a long bushy tail and, in winter, ear tufts. Unlike the dormouse, it is active by day.',
    },
    size: {
      sl: 'Trup 20–25 cm, rep 15–20 cm, teža 250–400 g',
      en: 'Body 20–25 cm, tail 15–20 cm, 250–400 g',
    },
    habitat: {
      sl: 'Iglasti in mešani gozdovi, parki in vrtovi',
      en: 'Conifer and mixed forest, parks and gardens',
    },
    matingSeason: { sl: 'Od januarja do julija', en: 'January to July' },
  },
  {
    id: 'mountain-hare',
    nameSl: 'Planinski zajec',
    nameEn: 'Mountain hare',
    latin: 'Lepus timidus',
    category: 'smallGame',
    iconKey: 'mountain-hare',
    protected: true,
    description: {
      sl: 'Manjši in bolj zaobljen od poljskega zajca, s krajšimi uhlji in repom brez črnine. Poleti je sivo rjav, pozimi bel, le konice uhljev ostanejo črne.',
      en: 'Smaller and rounder than the brown hare, with shorter ears and no black on the tail. It is grey-brown in summer and white in winter, when only the ear tips stay black.',
    },
    size: { sl: 'Dolžina 45–60 cm, teža 2–3,5 kg', en: '45–60 cm long, 2–3.5 kg' },
    habitat: {
      sl: 'Gorski gozdovi, ruševje in alpske trate, večinoma nad 1200 m',
      en: 'Mountain forest, dwarf pine and alpine meadows, mostly above 1,200 m',
    },
    matingSeason: { sl: 'Od marca do avgusta', en: 'March to August' },
  },
];
