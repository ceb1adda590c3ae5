import type { RegulationLink } from '../types/reference';

export const REGULATION_LINKS: readonly RegulationLink[] = [
  {
    id: 'hunting-legislation',
    kind: 'legislation',
    title: { sl: 'Zakon o divjadi in lovstvu (ZDLov-1)', en: 'Game and Hunting Act (ZDLov-1)' },
    summary: {
      sl: 'Temeljni lovski zakon in drugi predpisi, ki jih zbira Lovska zveza Slovenije.',
      en: 'The main hunting act and related legislation, collected by the Hunters’ Association of Slovenia.',
    },
    url: 'https://www.lovska-zveza.si/zakonodaja/',
    order: 1,
  },
  {
    id: 'seasons-decree',
    kind: 'legislation',
    title: {
      sl: 'Uredba o določitvi divjadi in lovnih dob (2004)',
      en: 'Decree on game and hunting seasons (2004)',
    },
    summary: {
      sl: 'Katere vrste so divjad in kdaj jih je dovoljeno loviti.',
      en: 'Which species are game, and when they may be hunted.',
    },
    url: 'https://www.uradni-list.si/1/objava.jsp?urlid=2004101&stevilka=4348',
    order: 2,
  },
  {
    id: 'seasons-amendment',
    kind: 'legislation',
    title: {
      sl: 'Sprememba uredbe o lovnih dobah (2014)',
      en: 'Amendment to the seasons decree (2014)',
    },
    summary: {
      sl: 'Berite jo skupaj z uredbo iz leta 2004.',
      en: 'Read it together with the decree of 2004.',
    },
    url: 'https://www.uradni-list.si/glasilo-uradni-list-rs/vsebina?urlurid=20143394',
    order: 3,
  },
  {
    id: 'protected-species',
    kind: 'legislation',
    title: {
      sl: 'Uredba o zavarovanih prosto živečih živalskih vrstah',
      en: 'Decree on protected wild animal species',
    },
    summary: {
      sl: 'Seznam zavarovanih vrst in ravnanja, ki so prepovedana.',
      en: 'The list of protected species and what is prohibited.',
    },
    url: 'https://www.pisrs.si/Pis.web/pregledPredpisa?id=URED2386',
    order: 4,
  },
  {
    id: 'weapons-act',
    kind: 'legislation',
    title: { sl: 'Zakon o orožju (2000)', en: 'Weapons Act (2000)' },
    summary: {
      sl: 'Nabava, hramba, nošenje in prenos orožja in streliva.',
      en: 'Acquiring, storing, carrying and transporting weapons and ammunition.',
    },
    url: 'https://uradni-list.si/glasilo-uradni-list-rs/vsebina/26541',
    order: 5,
  },
  {
    id: 'hunting-weapons',
    kind: 'legislation',
    title: { sl: 'Pravilnik o lovskem orožju (2016)', en: 'Rules on hunting weapons (2016)' },
    summary: {
      sl: 'Orožje in naboji, ki jih je dovoljeno uporabljati za lov.',
      en: 'The weapons and cartridges that may be used for hunting.',
    },
    url: 'https://www.uradni-list.si/glasilo-uradni-list-rs/vsebina/127288',
    order: 6,
  },
  {
    id: 'nature-conservation',
    kind: 'legislation',
    title: { sl: 'Zakon o ohranjanju narave (2004)', en: 'Nature Conservation Act (2004)' },
    summary: {
      sl: 'Prečiščeno besedilo o varstvu vrst, habitatov in zavarovanih območij.',
      en: 'Consolidated text on the protection of species, habitats and protected areas.',
    },
    url: 'https://www.uradni-list.si/glasilo-uradni-list-rs/vsebina/51097',
    order: 7,
  },
  {
    id: 'harvest-records',
    kind: 'legislation',
    title: {
      sl: 'Pravilnik o evidentiranju odstrela in izgub (2005)',
      en: 'Rules on recording harvests and losses (2005)',
    },
    summary: {
      sl: 'Kako se vodi evidenca odstrela in izgub. Preverite, ali pravilnik še velja.',
      en: 'How harvests and losses are recorded. Check whether these rules are still in force.',
    },
    url: 'https://www.uradni-list.si/glasilo-uradni-list-rs/vsebina?urlid=2005120&stevilka=5422',
    order: 8,
  },
  {
    id: 'swine-fever',
    kind: 'legislation',
    title: { sl: 'Zakon o ukrepih zaradi afriške prašičje kuge', en: 'African swine fever act' },
    summary: {
      sl: 'Ukrepi zaradi afriške prašičje kuge (APK) pri divjih prašičih.',
      en: 'Measures against African swine fever (ASF) in wild boar.',
    },
    url: 'https://www.pisrs.si/Pis.web/pregledPredpisa?id=ZAKO8055',
    order: 9,
  },
  {
    id: 'hunting-grounds',
    kind: 'legislation',
    title: {
      sl: 'Lovišča in njihove meje (2004)',
      en: 'Hunting grounds and their boundaries (2004)',
    },
    summary: {
      sl: 'Predpis, ki določa lovišča v Sloveniji.',
      en: 'The regulation that defines Slovenia’s hunting grounds.',
    },
    url: 'https://www.uradni-list.si/glasilo-uradni-list-rs/vsebina?urlid=2004128&stevilka=5345',
    order: 10,
  },
  {
    id: 'game-management',
    kind: 'resource',
    title: { sl: 'Upravljanje z divjadjo', en: 'Game management' },
    summary: {
      sl: 'Pregled področja na portalu državne uprave.',
      en: 'An overview on the government’s portal.',
    },
    url: 'https://www.gov.si/teme/upravljanje-z-divjadjo/',
    order: 11,
  },
  {
    id: 'hunters-association',
    kind: 'resource',
    title: { sl: 'Lovska zveza Slovenije', en: 'Hunters’ Association of Slovenia' },
    summary: {
      sl: 'Novice, izobraževanje in obvestila za lovce.',
      en: 'News, training and notices for hunters.',
    },
    url: 'https://www.lovska-zveza.si/',
    order: 12,
  },
  {
    id: 'forest-service-viewer',
    kind: 'resource',
    title: { sl: 'Pregledovalnik Zavoda za gozdove', en: 'Forest Service map viewer' },
    summary: {
      sl: 'Spletni zemljevid gozdov in lovišč.',
      en: 'An online map of forests and hunting grounds.',
    },
    url: 'https://prostor.zgs.gov.si/pregledovalnik/',
    order: 13,
  },
  {
    id: 'oslis',
    kind: 'resource',
    title: { sl: 'OSLIS: statistika odvzema', en: 'OSLIS harvest statistics' },
    summary: {
      sl: 'Podatki o odstrelu in izgubah divjadi.',
      en: 'Data on game harvests and losses.',
    },
    url: 'http://oslis.gozdis.si/',
    order: 14,
  },
  {
    id: 'bird-poaching',
    kind: 'resource',
    title: { sl: 'Prijava krivolova ptic (DOPPS)', en: 'Report bird poaching (DOPPS)' },
    summary: {
      sl: 'Kako prepoznati in prijaviti nezakonit lov na ptice.',
      en: 'How to recognise and report the illegal killing of birds.',
    },
    url: 'https://stopkrivolov.ptice.si/o-krivolovu/',
    order: 15,
  },
];
