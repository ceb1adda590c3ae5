import type { Species } from '../../types/reference';

export const SMALL_GAME: readonly Species[] = [
  {
    id: 'brown-hare',
    nameSl: 'Poljski zajec',
    nameEn: 'Brown hare',
    latin: 'Lepus europaeus',
    category: 'smallGame',
    iconKey: 'brown-hare',
    protected: false,
    description: {
      sl: 'Vse leto je rumeno rjav, z belim trebuhom in dolgimi zadnjimi nogami. Uhlji so daljši od glave in imajo črne konice. Rep je zgoraj črn, spodaj bel.',
      en: 'Yellow-brown all year, with a white belly and long hind legs. The ears are longer than the head and tipped with black. The tail is black above and white below.',
    },
    size: { sl: 'Dolžina 50–70 cm, teža 3–5 kg', en: '50–70 cm long, 3–5 kg' },
    habitat: {
      sl: 'Polja, travniki, mejice in gozdni robovi nižin in gričevja',
      en: 'Fields, meadows, hedges and forest edges in lowlands and hills',
    },
    matingSeason: { sl: 'Od januarja do avgusta', en: 'January to August' },
    lookAlikeIds: ['mountain-hare'],
  },
  {
    id: 'edible-dormouse',
    nameSl: 'Navadni polh',
    nameEn: 'Edible dormouse',
    latin: 'Glis glis',
    category: 'smallGame',
    iconKey: 'edible-dormouse',
    protected: false,
    description: {
      sl: 'Siv nočni glodavec z belim trebuhom, velikimi črnimi očmi in košatim repom. Uhlji so majhni, okrogli in brez čopkov. Od pozne jeseni do pomladi spi pod zemljo.',
      en: 'A grey nocturnal rodent with a white belly, large black eyes and a bushy tail. The ears are small, round and without tufts. It hibernates underground from late autumn to spring.',
    },
    size: {
      sl: 'Trup 13–19 cm, rep 11–15 cm, teža 80–250 g',
      en: 'Body 13–19 cm, tail 11–15 cm, 80–250 g',
    },
    habitat: {
      sl: 'Bukovi in hrastovi gozdovi, zlasti na kraških tleh',
      en: 'Beech and oak forest, especially on karst',
    },
    matingSeason: { sl: 'Od junija do avgusta', en: 'June to August' },
    lookAlikeIds: ['red-squirrel'],
  },
  {
    id: 'alpine-marmot',
    nameSl: 'Alpski svizec',
    nameEn: 'Alpine marmot',
    latin: 'Marmota marmota',
    category: 'smallGame',
    iconKey: 'alpine-marmot',
    protected: false,
    description: {
      sl: 'Čokat sivo rjav glodavec s kratkimi nogami, drobnimi uhlji in črno konico repa. Dejaven je podnevi, pogosto sedi pokonci in na nevarnost opozori z ostrim žvižgom.',
      en: 'A stout grey-brown rodent with short legs, tiny ears and a black-tipped tail. It is active by day, often sits upright and warns of danger with a sharp whistle.',
    },
    size: {
      sl: 'Trup 45–55 cm, rep 13–20 cm, teža 3–7 kg',
      en: 'Body 45–55 cm, tail 13–20 cm, 3–7 kg',
    },
    habitat: {
      sl: 'Prisojne alpske trate in melišča nad gozdno mejo',
      en: 'Sunny alpine pasture and scree above the tree line',
    },
    matingSeason: {
      sl: 'April in maj, takoj po zimskem spanju',
      en: 'April and May, right after hibernation',
    },
  },
  {
    id: 'muskrat',
    nameSl: 'Pižmovka',
    nameEn: 'Muskrat',
    latin: 'Ondatra zibethicus',
    category: 'smallGame',
    iconKey: 'muskrat',
    protected: false,
    description: {
      sl: 'Velika rjava voluharica, ki živi ob vodi. Skoraj gol rep je bočno sploščen in med plavanjem vijuga za njo. Je precej manjša od nutrije, bobra in vidre.',
      en: 'A large brown vole that lives by water. Its nearly bare tail is flattened from side to side and snakes behind it as it swims. It is much smaller than a nutria, beaver or otter.',
    },
    size: {
      sl: 'Trup 25–35 cm, rep 20–25 cm, teža 0,7–1,8 kg',
      en: 'Body 25–35 cm, tail 20–25 cm, 0.7–1.8 kg',
    },
    habitat: {
      sl: 'Tujerodna vrsta; zaraščeni ribniki, jarki in počasne reke',
      en: 'Non-native; overgrown ponds, ditches and slow rivers',
    },
    matingSeason: { sl: 'Od marca do septembra', en: 'March to September' },
    lookAlikeIds: ['otter', 'beaver'],
  },
  {
    id: 'nutria',
    nameSl: 'Nutrija',
    nameEn: 'Nutria (coypu)',
    latin: 'Myocastor coypus',
    category: 'smallGame',
    iconKey: 'nutria',
    protected: false,
    description: {
      sl: 'Velik obvodni glodavec z oglato glavo, belimi brki in oranžnimi glodači. Rep je okrogel in redko poraščen. Med plavanjem ji iz vode gledata glava in hrbet.',
      en: 'A large waterside rodent with a square head, white whiskers and orange front teeth. The tail is round and thinly haired. It swims with both head and back above the water.',
    },
    size: {
      sl: 'Trup 40–60 cm, rep 30–45 cm, teža 4–9 kg',
      en: 'Body 40–60 cm, tail 30–45 cm, 4–9 kg',
    },
    habitat: {
      sl: 'Tujerodna vrsta; reke in kanali, zlasti na Ljubljanskem barju in na Obali',
      en: 'Non-native; rivers and canals, above all on the Ljubljana Marsh and the coast',
    },
    matingSeason: { sl: 'Vse leto', en: 'All year' },
    aliases: ['bobrovka'],
    lookAlikeIds: ['otter', 'beaver'],
  },
];
