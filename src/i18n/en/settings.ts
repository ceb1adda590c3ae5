export const settings = {
  language: 'Language',
  languages: { device: 'Same as the phone', sl: 'Slovenščina', en: 'English' },
  coordinates: 'Coordinates shown first',
};
