export const notifications = {
  screenTitle: 'Obvestila',
  toggle: 'Obvestila o lovnih dobah',
  toggleHint: 'Obvestilo okoli 8. ure na prvi in zadnji dan lovne dobe',
  permissionHint: 'Obvestila so izklopljena, ker jih telefon Zalazu ne dovoli.',
  scheduleFailed:
    'Obvestil o lovnih dobah ni bilo mogoče nastaviti. Zalaz bo poskusil znova, ko ga naslednjič odprete.',
  followedSpecies: 'Spremljane vrste',
  followedCount: '{{followedCount}} od {{speciesCount}}',
  allSpecies: 'Vse vrste',
  allYearHint: 'Lovna doba traja vse leto, zato obvestil ni',
  follow: 'Spremljaj to vrsto',
  next: 'Naslednje obvestilo',
  title: 'Lovne dobe, {{date}}',
  opening: 'Začetek lovne dobe: {{seasons}}',
  ending: 'Zadnji dan lovne dobe: {{seasons}}',
};
