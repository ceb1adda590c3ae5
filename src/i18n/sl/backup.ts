export const backup = {
  title: 'Varnostna kopija',
  noBackup: 'V tem telefonu še niste ustvarili kopije',
  lastBackup: 'Zadnja kopija',
  description:
    'Ena datoteka z vsemi seznami, vnosi, fotografijami, videi in nastavitvami. Vsebuje točne lokacije, zato jo hranite na varnem, zunaj tega telefona.',
  restoreDescription:
    'Obnovitev ničesar ne izbriše. Če je vnos v telefonu in v kopiji, ostane novejša različica.',
  create: 'Ustvari kopijo',
  creating: 'Ustvarjanje kopije',
  keepOpen: 'Pustite Zalaz odprt. Če imate veliko videov, traja dlje.',
  shareTitle: 'Varnostna kopija Zalaza',
  notCreated: 'Kopija ni ustvarjena',
  readyTitle: 'Kopijo še shranite',
  readyMessage:
    'Kopija je pripravljena ({{size}}). Shranite jo v oblak ali na pomnilniško kartico ali pa jo pošljite v drugo napravo.',
  saveToFile: 'Shrani v datoteko',
  discard: 'Zavrzi',
  deliveryFailed:
    'Kopija ni shranjena. Preverite, ali je zanjo dovolj prostora, in poskusite znova.',
  missingFiles_one: 'V kopiji manjka {{count}} posnetek, ki ga v telefonu ni bilo več.',
  missingFiles_two: 'V kopiji manjkata {{count}} posnetka, ki ju v telefonu ni bilo več.',
  missingFiles_few: 'V kopiji manjkajo {{count}} posnetki, ki jih v telefonu ni bilo več.',
  missingFiles_other: 'V kopiji manjka {{count}} posnetkov, ki jih v telefonu ni bilo več.',
  restore: 'Obnovi iz kopije',
  restoring: 'Preverjanje in obnavljanje',
  restored: 'Podatki so obnovljeni',
  restoredMessage: 'Kopija z dne {{time}}. Zdaj veljajo njene nastavitve.',
  counts: {
    addedListCount: 'Dodani seznami',
    addedEntryCount: 'Dodani vnosi',
    updatedEntryCount: 'Posodobljeni vnosi',
    addedFileCount: 'Dodane fotografije in videi',
    keptEntryCount: 'Vnosi, ki so že v telefonu',
  },
  notRestored: 'Nič ni spremenjeno',
  refusals: {
    notBackup:
      'To ni varnostna kopija Zalaza; njeno ime se začne z »Zalaz-backup«. Izvožen seznam (Excel, JSON, GPX ali KML) odprite v meniju Seznami › Uvozi.',
    damaged: 'Kopija je nepopolna ali poškodovana. Prenesite jo znova ali izberite drugo.',
    newerVersion:
      'Kopija je iz novejše različice Zalaza. Posodobite aplikacijo in poskusite znova.',
    unsafePath:
      'Kopija se sklicuje na zunanje datoteke, zato obnovitev ni varna. Izberite kopijo, kakršno je ustvaril Zalaz.',
    insufficientSpace:
      'V telefonu je premalo prostora. Sprostite vsaj {{size}} in poskusite znova.',
  },
};
