export const location = {
  formats: { wgs: 'WGS84', gk: 'D48/GK', mapLink: 'Povezava' },
  copy: 'Kopiraj – {{formatName}}: {{text}}',
  failures: {
    permissionDenied: {
      title: 'Dostop do lokacije ni dovoljen',
      message:
        'Če želite videti, kje ste, v nastavitvah telefona Zalazu dovolite dostop do lokacije.',
    },
    servicesDisabled: {
      title: 'Lokacija je izklopljena',
      message: 'V nastavitvah telefona vklopite lokacijo in poskusite znova.',
    },
    noFix: {
      title: 'Ni signala GPS',
      message: 'Premaknite se tja, kjer se vidi več neba, in poskusite znova.',
    },
  },
};
