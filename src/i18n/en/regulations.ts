export const regulations = {
  search: 'Search regulations',
  kinds: { legislation: 'Legislation', resource: 'Useful links' },
  gazetteNote: 'As first published, without later amendments.',
  offline: 'Offline – links need a connection',
  noMatch: 'No regulations match',
  showAll: 'Show all regulations',
  emergencyTitle: 'Dead or injured wildlife',
  emergencyMessage:
    'Report injured or road-killed wildlife on 112, and every dead wild boar, because of African swine fever. Do not touch the animal.',
  call: 'Call 112',
  confirmCallTitle: 'Call the emergency number?',
  confirmCallMessage: 'Be ready to say what you found and where. The map shows your coordinates.',
  confirmCall: 'Call',
};
