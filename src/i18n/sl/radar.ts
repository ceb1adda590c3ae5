export const radar = {
  title: 'Radar',
  layers: { precipitation: 'Padavine', hail: 'Toča' },
  images: {
    precipitation: 'Padavine nad Slovenijo ob {{time}}',
    hail: 'Verjetnost toče nad Slovenijo ob {{time}}',
  },
  legends: { precipitation: 'Jakost padavin', hail: 'Verjetnost toče' },
  levels: {
    light: 'šibke',
    moderate: 'zmerne',
    heavy: 'močne',
    extreme: 'izjemne',
    low: 'majhna',
    medium: 'srednja',
    high: 'velika',
  },
  sample: 'Vzorec',
  play: 'Predvajaj',
  pause: 'Ustavi',
  time: 'Čas radarske slike',
  previousFrame: 'Prejšnja slika',
  nextFrame: 'Naslednja slika',
  outdated: 'Radarska slika je zastarela. Zadnja je bila posneta {{age}}.',
  unavailable: {
    precipitation: {
      title: 'Radar ni na voljo',
      message: 'Preverite povezavo in poskusite znova.',
    },
    hail: {
      title: 'Podatki o toči niso na voljo',
      message: 'Toča je kljub temu mogoča. Preverite opozorila ARSO.',
    },
  },
};
