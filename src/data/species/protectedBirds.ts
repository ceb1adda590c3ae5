import type { Species } from '../../types/reference';

export const PROTECTED_BIRDS: readonly Species[] = [
  {
    id: 'capercaillie',
    nameSl: 'Divji petelin',
    nameEn: 'Capercaillie',
    latin: 'Tetrao urogallus',
    category: 'birds',
    iconKey: 'capercaillie',
    protected: true,
    description: {
      sl: 'Naša največja gozdna kura. Petelin je temen, z zelenim leskom na prsih, svetlim kljunom in pahljačastim repom. Precej manjša kokoš je rjavo progasta, z rjastimi prsmi.',
      en: 'Our largest grouse. The cock is dark, with a green sheen on the breast, a pale bill and a fan-shaped tail. The much smaller hen is barred brown with a rusty breast.',
    },
    size: {
      sl: 'Petelin 75–90 cm in 3,5–5 kg, kokoš 55–65 cm in 1,5–2,2 kg',
      en: 'Cock 75–90 cm and 3.5–5 kg, hen 55–65 cm and 1.5–2.2 kg',
    },
    habitat: {
      sl: 'Stari, presvetljeni gorski iglasti gozdovi z borovnico',
      en: 'Old, open mountain conifer forest with bilberry',
    },
    matingSeason: { sl: 'Rastitev je aprila in maja', en: 'Displays in April and May' },
    aliases: ['veliki petelin'],
  },
  {
    id: 'black-grouse',
    nameSl: 'Ruševec',
    nameEn: 'Black grouse',
    latin: 'Lyrurus tetrix',
    category: 'birds',
    iconKey: 'black-grouse',
    protected: true,
    description: {
      sl: 'Petelin je modro črn, z rdečima rožama nad očmi, belim podrepjem in lirastim repom. Rjavo progasto kokoš ločimo od fazanke po kratkem, rahlo izrezanem repu in operjenih nogah.',
      en: 'The cock is blue-black, with red combs, a white undertail and a lyre-shaped tail. The barred brown hen differs from a hen pheasant by her short, slightly notched tail and feathered legs.',
    },
    size: { sl: 'Dolžina 40–58 cm, teža 0,8–1,4 kg', en: '40–58 cm long, 0.8–1.4 kg' },
    habitat: {
      sl: 'Ruševje in planine ob zgornji gozdni meji',
      en: 'Dwarf pine and mountain pasture at the tree line',
    },
    matingSeason: {
      sl: 'Rastitev traja od aprila do začetka junija',
      en: 'Displays from April to early June',
    },
    aliases: ['mali petelin', 'škarjevec'],
  },
  {
    id: 'hazel-grouse',
    nameSl: 'Gozdni jereb',
    nameEn: 'Hazel grouse',
    latin: 'Tetrastes bonasia',
    category: 'birds',
    iconKey: 'hazel-grouse',
    protected: true,
    description: {
      sl: 'Majhna sivo rjava gozdna kura s kratkim čopkom; samec ima črno grlo z belim robom. V letu pokaže siv rep s črnim pasom, medtem ko je rep poljske jerebice rjast.',
      en: 'A small grey-brown grouse with a short crest; the male has a black throat edged with white. In flight it shows a grey tail with a black band, where the grey partridge’s is rusty.',
    },
    size: { sl: 'Dolžina 34–39 cm, teža 320–450 g', en: '34–39 cm long, 320–450 g' },
    habitat: {
      sl: 'Mešani gozdovi z gosto podrastjo in lesko',
      en: 'Mixed forest with dense undergrowth and hazel',
    },
    matingSeason: {
      sl: 'Pari nastanejo jeseni, rastitev je od marca do maja',
      en: 'Pairs form in autumn; displays from March to May',
    },
  },
  {
    id: 'teal',
    nameSl: 'Kreheljc',
    nameEn: 'Teal',
    latin: 'Anas crecca',
    category: 'birds',
    iconKey: 'teal',
    protected: true,
    description: {
      sl: 'Naša najmanjša raca. Samec ima kostanjevo glavo z zeleno progo. Samica je podobna samici mlakarice, a je precej manjša in ima zeleno zrcalce. Vzleti skoraj navpično.',
      en: 'Our smallest duck. The drake has a chestnut head with a green band. The female resembles a female mallard but is much smaller and has a green wing patch. It takes off almost vertically.',
    },
    size: { sl: 'Dolžina 34–38 cm, teža 250–400 g', en: '34–38 cm long, 250–400 g' },
    habitat: {
      sl: 'Plitve, zaraščene vode; pri nas predvsem na selitvi in pozimi',
      en: 'Shallow, overgrown water; in Slovenia mainly on migration and in winter',
    },
    matingSeason: {
      sl: 'Pari nastanejo pozimi, gnezdi od aprila do junija',
      en: 'Pairs form in winter; nests from April to June',
    },
    aliases: ['raca', 'duck'],
  },
  {
    id: 'raven',
    nameSl: 'Krokar',
    nameEn: 'Raven',
    latin: 'Corvus corax',
    category: 'birds',
    iconKey: 'raven',
    protected: true,
    description: {
      sl: 'Povsem črn in velik kot kanja, z močnim kljunom in nasršenim perjem na grlu. V letu ga prepoznamo po klinastem repu in globokem krakanju.',
      en: 'All black and as large as a buzzard, with a heavy bill and shaggy throat feathers. In flight, know it by the wedge-shaped tail and the deep croak.',
    },
    size: { sl: 'Dolžina 54–67 cm, teža 0,9–1,5 kg', en: '54–67 cm long, 0.9–1.5 kg' },
    habitat: {
      sl: 'Gozdovi, skalne stene in gore po vsej Sloveniji',
      en: 'Forests, cliffs and mountains throughout Slovenia',
    },
    matingSeason: { sl: 'Gnezdi od februarja do maja', en: 'Nests from February to May' },
  },
  {
    id: 'jackdaw',
    nameSl: 'Kavka',
    nameEn: 'Jackdaw',
    latin: 'Coloeus monedula',
    category: 'birds',
    iconKey: 'jackdaw',
    protected: true,
    description: {
      sl: 'Velika je kot golob in temna, s srebrno sivim tilnikom, kratkim kljunom in svetlim očesom. Pogosto se hrani v jatah skupaj z večjimi sivimi vranami.',
      en: 'Pigeon-sized and dark, with a silver-grey nape, a short bill and a pale eye. It often feeds in flocks together with the larger hooded crows.',
    },
    size: { sl: 'Dolžina 30–34 cm, teža 180–270 g', en: '30–34 cm long, 180–270 g' },
    habitat: {
      sl: 'Naselja, skalne stene in stara drevesa ob poljih',
      en: 'Settlements, cliffs and old trees near farmland',
    },
    matingSeason: { sl: 'Gnezdi od aprila do junija', en: 'Nests from April to June' },
  },
];
