export const about = {
  version: 'Version {{version}} · data of {{date}}',
  disclaimerTitle: 'Disclaimer',
  disclaimer: {
    sources:
      'The data in Zalaz comes from public sources, is for information only and is not legally binding. You use it at your own risk.',
    seasons:
      'An open season is not a permission to hunt. The official regulations and your ground’s harvest plan apply.',
    boundaries:
      'Boundaries and GPS positions are approximate. Hunting is not allowed everywhere inside a hunting ground.',
  },
  privacyTitle: 'What leaves the phone',
  privacy: {
    entries: {
      title: 'Lists, photos and videos',
      message:
        'They stay on this phone unless you share or export them, or the phone’s own backup is on. There is no account and no tracking.',
    },
    group: {
      title: 'Group',
      message:
        'The group code, your display name, and each point and note that you share go to the Zalaz server. Anyone with the code sees them. A point is deleted after one hour.',
    },
    weather: {
      title: 'Weather',
      message:
        'The chosen position, rounded to about one kilometre, goes to the Zalaz server and on to MET Norway.',
    },
    map: {
      title: 'Map',
      message:
        'Google and the Surveying and Mapping Authority receive requests for the area that you view.',
    },
  },
  sourcesTitle: 'Data sources',
  sources: {
    seasons: {
      title: 'Seasons and protected species',
      credit:
        'Uredba o določitvi divjadi in lovnih dob; Uredba o zavarovanih prosto živečih živalskih vrstah (Uradni list RS)',
    },
    grounds: { title: 'Hunting grounds', credit: 'Vir: Zavod za gozdove Slovenije' },
    tiles: {
      title: 'Orthophoto, relief and land parcels',
      credit: 'Geodetska uprava Republike Slovenije, CC BY 4.0',
    },
    baseMap: { title: 'Base map', credit: 'Google Maps' },
    forecast: { title: 'Forecast', credit: 'Data from MET Norway, CC BY 4.0' },
    radar: { title: 'Radar and hail', credit: 'Vir: ARSO' },
    outline: { title: 'Outline of Slovenia', credit: 'Natural Earth, public domain' },
    icons: {
      title: 'Icons',
      credit:
        'Material Design Icons, Apache 2.0. Some animal silhouettes are from game-icons.net, CC BY 3.0.',
    },
  },
};
