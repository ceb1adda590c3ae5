export const game = {
  search: 'Search species',
  categories: {
    hoofedGame: 'Hoofed game',
    smallGame: 'Small game',
    birds: 'Birds',
    predators: 'Predators',
  },
  gameSpecies: 'Game species',
  protectedSpecies: 'Protected species',
  noMatch: 'No species match',
  noMatchHint:
    'Check the spelling and the filters. Zalaz lists every game species; any other animal has no hunting season.',
  showAll: 'Show all species',
  seasonToday: 'Season today, {{date}}',
  protectedNotice: 'This species is protected and has no hunting season.',
  protectedLookAlikes: 'Protected look-alikes',
  gameLookAlikes: 'Can be mistaken for',
  factsTitle: 'About the species',
  facts: {
    description: 'How to recognise it',
    size: 'Size and weight',
    habitat: 'Habitat',
    matingSeason: 'Mating season',
  },
  addObservation: 'Add observation',
};
