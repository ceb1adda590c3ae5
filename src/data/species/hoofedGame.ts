import type { Species } from '../../types/reference';
import {
  buildCaprineClasses,
  FALLOW_DEER_CLASSES,
  MOUFLON_CLASSES,
  RED_DEER_CLASSES,
  ROE_DEER_CLASSES,
  WILD_BOAR_CLASSES,
} from './animalClasses';

export const HOOFED_GAME: readonly Species[] = [
  {
    id: 'roe-deer',
    nameSl: 'Srna',
    nameEn: 'Roe deer',
    latin: 'Capreolus capreolus',
    category: 'hoofedGame',
    iconKey: 'roe-deer',
    protected: false,
    description: {
      sl: 'Naša najmanjša vrsta iz družine jelenov. Poleti je rdeče rjava, pozimi siva, ima črn smrček in svetlo zrcalo brez vidnega repa. Srnjak nosi kratko rogovje, navadno s tremi parožki na veji, in ga odvrže pozno jeseni.',
      en: 'The smallest of our deer: red-brown in summer, grey in winter, with a black muzzle and a pale rump patch without a visible tail. The buck carries short antlers, usually of three points each, and casts them in late autumn.',
    },
    size: { sl: 'Plečna višina 65–75 cm, teža 17–30 kg', en: '65–75 cm at the shoulder, 17–30 kg' },
    habitat: {
      sl: 'Gozdni robovi, grmišča in polja po vsej Sloveniji',
      en: 'Forest edges, scrub and farmland throughout Slovenia',
    },
    matingSeason: {
      sl: 'Prsk traja od sredine julija do sredine avgusta',
      en: 'Mid-July to mid-August',
    },
    aliases: ['srnjad'],
    animalClasses: ROE_DEER_CLASSES,
  },
  {
    id: 'red-deer',
    nameSl: 'Navadni jelen',
    nameEn: 'Red deer',
    latin: 'Cervus elaphus',
    category: 'hoofedGame',
    iconKey: 'red-deer',
    protected: false,
    description: {
      sl: 'Velik, dolgonog jelen z rumenkastim zrcalom in kratkim repom. Poleti je rdeče rjav, pozimi sivo rjav. Samec ima grivo in razvejano rogovje, ki ga odvrže ob koncu zime; košuta je precej lažja in brez rogovja.',
      en: 'A large, long-legged deer with a yellowish rump patch and a short tail, red-brown in summer and grey-brown in winter. The stag has a mane and branching antlers, cast at the end of winter; the hind is much smaller and has none.',
    },
    size: {
      sl: 'Plečna višina 105–150 cm; jelen 130–250 kg, košuta 70–130 kg',
      en: '105–150 cm at the shoulder; stag 130–250 kg, hind 70–130 kg',
    },
    habitat: {
      sl: 'Obsežni gozdovi z jasami, zlasti na Kočevskem, Notranjskem, v Karavankah, na Pohorju in v Prekmurju',
      en: 'Large forests with clearings, above all in Kočevska, Notranjska, the Karavanke, Pohorje and Prekmurje',
    },
    matingSeason: {
      sl: 'Ruk traja od septembra do sredine oktobra',
      en: 'September to mid-October',
    },
    aliases: ['jelenjad'],
    animalClasses: RED_DEER_CLASSES,
  },
  {
    id: 'fallow-deer',
    nameSl: 'Damjak',
    nameEn: 'Fallow deer',
    latin: 'Dama dama',
    category: 'hoofedGame',
    iconKey: 'fallow-deer',
    protected: false,
    description: {
      sl: 'Manjši od navadnega jelena. Poleti je večinoma belo pegast, so pa tudi zelo temne in bele živali. Prepoznamo ga po dolgem repu in črno obrobljenem belem zrcalu; odrasel samec ima lopatasto rogovje.',
      en: 'Smaller than the red deer and mostly white-spotted in summer, though very dark and white animals occur. Look for the long tail and the black-edged white rump; a mature buck has broad, flat antlers.',
    },
    size: {
      sl: 'Plečna višina 75–100 cm; jelen 60–100 kg, košuta 35–55 kg',
      en: '75–100 cm at the shoulder; buck 60–100 kg, doe 35–55 kg',
    },
    habitat: {
      sl: 'Naseljena vrsta; posamezna območja nižinskih gozdov in travnikov',
      en: 'Introduced; scattered areas of lowland woods and meadows',
    },
    matingSeason: { sl: 'Oktober in začetek novembra', en: 'October to early November' },
    animalClasses: FALLOW_DEER_CLASSES,
  },
  {
    id: 'mouflon',
    nameSl: 'Muflon',
    nameEn: 'Mouflon',
    latin: 'Ovis aries musimon',
    category: 'hoofedGame',
    iconKey: 'mouflon',
    protected: false,
    description: {
      sl: 'Divja ovca s kratko rjavo dlako ter belim gobcem, trebuhom in spodnjim delom nog. Oven ima polžasto zavite rogove in pogosto svetlo sedlo; ovca je brez rogov ali ima le kratke.',
      en: 'A wild sheep with a short brown coat and a white muzzle, belly and lower legs. The ram has heavy curled horns and often a pale saddle; the ewe has short horns or none.',
    },
    size: {
      sl: 'Plečna višina 65–80 cm; oven 35–50 kg, ovca 25–35 kg',
      en: '65–80 cm at the shoulder; ram 35–50 kg, ewe 25–35 kg',
    },
    habitat: {
      sl: 'Naseljena vrsta; prisojna, kamnita gozdna pobočja',
      en: 'Introduced; sunny, stony forest slopes',
    },
    matingSeason: { sl: 'Mrk traja od oktobra do decembra', en: 'October to December' },
    animalClasses: MOUFLON_CLASSES,
  },
  {
    id: 'chamois',
    nameSl: 'Gams',
    nameEn: 'Chamois',
    latin: 'Rupicapra rupicapra',
    category: 'hoofedGame',
    iconKey: 'chamois',
    protected: false,
    description: {
      sl: 'Ima svetlo glavo s temno progo od gobca čez oko do uhlja. Oba spola nosita tanke črne roglje, na vrhu zakrivljene nazaj. Poleti je rumeno rjav, pozimi skoraj črn.',
      en: 'The pale face has a dark stripe from the muzzle through the eye to the ear. Both sexes carry thin black horns hooked backwards at the tip. The coat is tawny in summer and almost black in winter.',
    },
    size: { sl: 'Plečna višina 70–85 cm, teža 25–45 kg', en: '70–85 cm at the shoulder, 25–45 kg' },
    habitat: {
      sl: 'Alpske trate, ruševje in strmi, skalnati gozdovi, tudi v sredogorju',
      en: 'Alpine meadows, dwarf pine and steep, rocky forest, also in lower hills',
    },
    matingSeason: {
      sl: 'Prsk traja od novembra do začetka decembra',
      en: 'November to early December',
    },
    animalClasses: buildCaprineClasses('chamois'),
  },
  {
    id: 'alpine-ibex',
    nameSl: 'Alpski kozorog',
    nameEn: 'Alpine ibex',
    latin: 'Capra ibex',
    category: 'hoofedGame',
    iconKey: 'alpine-ibex',
    protected: false,
    description: {
      sl: 'Čokata sivo rjava divja koza brez obrazne proge. Kozel ima kratko brado in do meter dolge, grebenaste, sabljasto ukrivljene rogove; pri kozi so precej krajši in tanjši.',
      en: 'A stocky grey-brown wild goat with no face stripe. The male has a short beard and ridged, sabre-shaped horns up to a metre long; the female’s are far shorter and thinner.',
    },
    size: {
      sl: 'Plečna višina 70–100 cm; kozel 70–115 kg, koza 35–55 kg',
      en: '70–100 cm at the shoulder; male 70–115 kg, female 35–55 kg',
    },
    habitat: {
      sl: 'Skalovje nad gozdno mejo; majhne kolonije v Julijskih in Kamniško-Savinjskih Alpah',
      en: 'Rock above the tree line; small colonies in the Julian and Kamnik–Savinja Alps',
    },
    matingSeason: { sl: 'December in januar', en: 'December and January' },
    animalClasses: buildCaprineClasses('alpine-ibex'),
  },
  {
    id: 'wild-boar',
    nameSl: 'Divji prašič',
    nameEn: 'Wild boar',
    latin: 'Sus scrofa',
    category: 'hoofedGame',
    iconKey: 'wild-boar',
    protected: false,
    description: {
      sl: 'Ima klinasto glavo z dolgim rilcem, visoka pleča, temne ščetine in tanek rep s čopom. Merjascu iz gobca štrlijo čekani. Mladiči so sprva progasti, nato rdeče rjavi.',
      en: 'A wedge-shaped head with a long snout, high shoulders, dark bristles and a thin, tufted tail. The adult male shows tusks. Piglets are striped at first, then red-brown.',
    },
    size: {
      sl: 'Dolžina 120–170 cm; merjasec 80–200 kg, svinja 50–120 kg',
      en: '120–170 cm long; male 80–200 kg, sow 50–120 kg',
    },
    habitat: {
      sl: 'Listnati in mešani gozdovi z goščavami; ponoči tudi polja in travniki',
      en: 'Broadleaf and mixed forest with thickets; fields and meadows at night',
    },
    matingSeason: {
      sl: 'Bukanje traja večinoma od novembra do januarja',
      en: 'Mainly November to January',
    },
    aliases: ['divja svinja', 'črna divjad'],
    lookAlikeIds: ['brown-bear'],
    animalClasses: WILD_BOAR_CLASSES,
  },
];
