export const offline = {
  layers: {
    orthophoto: {
      title: 'Ortofoto',
      credit: 'Geodetska uprava Republike Slovenije, ortofoto DOF025, pridobljeno {{year}}',
    },
    relief: {
      title: 'Lidarski relief',
      credit: 'Geodetska uprava Republike Slovenije, lidar, pridobljeno {{year}}',
    },
    parcels: {
      title: 'Parcele',
      credit: 'Geodetska uprava Republike Slovenije, kataster nepremičnin, pridobljeno {{year}}',
    },
  },
  shortCredit: 'GURS, CC BY 4.0',
  save: 'Shrani v telefon',
  saveAnotherPart: 'Shrani še en del',
  groundMessage: 'Ortofoto lovišča {{name}} ostane v telefonu in je viden tudi brez signala.',
  partMessage:
    'Lovišče {{name}} je preveliko za en prenos. Shranite lahko del, ki ga kaže zemljevid.',
  estimate: 'Približno {{size}}',
  onlineHint: 'Priporočamo Wi-Fi. Če Zalaz zaprete, se prenos nadaljuje, ko se vrnete.',
  offlineHint: 'Ni povezave. Prenos se začne, ko bo spet na voljo.',
  planErrors: {
    notVisible: 'Premaknite zemljevid na del lovišča, ki ga želite shraniti.',
    tooLarge: 'Naenkrat lahko shranite do {{maxSize}}. Približajte zemljevid in poskusite znova.',
    noSpace: 'V telefonu ni dovolj prostora. Sprostite ga in poskusite znova.',
  },
  download: 'Prenesi',
  downloadVisible: 'Prenesi vidni del',
  areaTitle: 'Ortofoto v telefonu',
  partName: '{{name}}, {{partNumber}}.\u00a0del',
  statuses: {
    downloading: 'Prenašanje · {{percent}}\u00a0% · {{size}}',
    waiting: 'Čaka na povezavo · {{percent}}\u00a0% · {{size}}',
    paused: 'Ustavljeno · {{percent}}\u00a0% · {{size}}',
    interrupted: 'Strežnik se ne odziva · {{percent}}\u00a0% · {{size}}',
    storageFailed: 'Za nadaljevanje sprostite prostor · {{percent}}\u00a0% · {{size}}',
    complete: 'Shranjeno {{date}} · {{size}}',
    deleting: 'Brisanje …',
  },
  storageFailed:
    'Shranjeni zemljevid ni posodobljen. Preverite, ali je v telefonu dovolj prostora.',
  pause: 'Začasno ustavi prenos: {{name}}',
  resume: 'Nadaljuj prenos: {{name}}',
  cancel: 'Prekliči prenos: {{name}}',
  delete: 'Izbriši shranjeni zemljevid: {{name}}',
  keep: 'Obdrži',
  cancelDialog: {
    title: 'Želite preklicati prenos?',
    message: 'Že preneseni del območja »{{name}}« bo izbrisan.',
    confirm: 'Prekliči prenos',
  },
  deleteDialog: {
    title: 'Želite izbrisati shranjeni zemljevid?',
    message: 'Za ortofoto območja »{{name}}« boste spet potrebovali signal. Vaši vnosi ostanejo.',
    confirm: 'Izbriši',
  },
  sectionTitle: 'Shranjeni zemljevidi',
  emptyTitle: 'Ni shranjenih območij',
  emptyMessage: 'Na zemljevidu tapnite lovišče in izberite »Shrani v telefon«.',
  cache: {
    title: 'Predpomnilnik',
    size: 'Zasedeno: {{size}}',
    description:
      'Hrani ortofoto, ki ste si ga ogledali (do {{maxSize}}), napovedi, radarske slike in začasne datoteke. Če ga počistite, vaši vnosi, fotografije in shranjeni zemljevidi ostanejo.',
    clear: 'Počisti predpomnilnik',
    cleared: 'Predpomnilnik je počiščen',
    clearFailed: 'Nekaterih datotek ni bilo mogoče izbrisati. Poskusite znova.',
  },
};
