export const onboarding = {
  accept: 'Razumem in sprejemam',
  locationTitle: 'Poglejte, kje stojite',
  locationMessage:
    'Na podlagi vaše lokacije Zalaz pokaže, v katerem lovišču ste in kako daleč je meja, vaše vnose pa postavi na zemljevid.',
  locationPrivacy: 'Lokacija se uporablja samo, ko je aplikacija odprta.',
  allowLocation: 'Dovoli dostop do lokacije',
  skip: 'Preskoči',
};
