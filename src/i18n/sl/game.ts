export const game = {
  search: 'Poiščite vrsto',
  categories: {
    hoofedGame: 'Parkljasta divjad',
    smallGame: 'Mala divjad',
    birds: 'Ptice',
    predators: 'Zveri',
  },
  gameSpecies: 'Lovne vrste',
  protectedSpecies: 'Zavarovane vrste',
  noMatch: 'Nobena vrsta ne ustreza',
  noMatchHint:
    'Preverite zapis in filtre. Zalaz navaja vse lovne vrste; druge živali nimajo lovne dobe.',
  showAll: 'Pokaži vse vrste',
  seasonToday: 'Lovna doba danes, {{date}}',
  protectedNotice: 'Vrsta je zavarovana in nima lovne dobe.',
  protectedLookAlikes: 'Podobne zavarovane vrste',
  gameLookAlikes: 'Podobne lovne vrste',
  factsTitle: 'O vrsti',
  facts: {
    description: 'Prepoznavanje',
    size: 'Velikost in teža',
    habitat: 'Življenjski prostor',
    matingSeason: 'Čas parjenja',
  },
  addObservation: 'Dodaj opažanje',
};
