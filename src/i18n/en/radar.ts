export const radar = {
  title: 'Radar',
  layers: { precipitation: 'Precipitation', hail: 'Hail' },
  images: {
    precipitation: 'Precipitation over Slovenia at {{time}}',
    hail: 'Probability of hail over Slovenia at {{time}}',
  },
  legends: { precipitation: 'Precipitation intensity', hail: 'Probability of hail' },
  levels: {
    light: 'light',
    moderate: 'moderate',
    heavy: 'heavy',
    extreme: 'extreme',
    low: 'low',
    medium: 'medium',
    high: 'high',
  },
  sample: 'Sample',
  play: 'Play',
  pause: 'Pause',
  time: 'Radar time',
  previousFrame: 'Earlier image',
  nextFrame: 'Later image',
  outdated: 'The radar is out of date. The newest image was taken {{age}}.',
  unavailable: {
    precipitation: { title: 'Radar unavailable', message: 'Check your connection and try again.' },
    hail: {
      title: 'Hail data unavailable',
      message: 'Hail is still possible. Check ARSO’s warnings.',
    },
  },
};
