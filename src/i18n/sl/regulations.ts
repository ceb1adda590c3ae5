export const regulations = {
  search: 'Poiščite predpis',
  kinds: { legislation: 'Zakonodaja', resource: 'Uporabne povezave' },
  gazetteNote: 'Prvotno objavljeno besedilo, brez poznejših sprememb.',
  offline: 'Ni povezave – spletnih strani ni mogoče odpreti',
  noMatch: 'Noben predpis ne ustreza',
  showAll: 'Pokaži vse predpise',
  emergencyTitle: 'Poginula ali poškodovana divjad',
  emergencyMessage:
    'Na 112 prijavite poškodovano ali povoženo divjad, zaradi afriške prašičje kuge pa tudi vsakega poginulega divjega prašiča. Živali se ne dotikajte.',
  call: 'Pokliči 112',
  confirmCallTitle: 'Želite poklicati številko za klic v sili?',
  confirmCallMessage: 'Povejte, kaj ste našli in kje. Svoje koordinate vidite na zemljevidu.',
  confirmCall: 'Pokliči',
};
