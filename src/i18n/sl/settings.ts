export const settings = {
  language: 'Jezik',
  languages: { device: 'Kot v telefonu', sl: 'Slovenščina', en: 'English' },
  coordinates: 'Prednostni zapis koordinat',
};
