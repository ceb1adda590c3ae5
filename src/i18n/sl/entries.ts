export const entries = {
  types: {
    harvest: 'Odstrel',
    damage: 'Škoda',
    facility: 'Lovski objekt',
    event: 'Dogodek',
    observation: 'Opažanje',
    plannedActivity: 'Načrtovana aktivnost',
  },
  sexes: { male: 'Samec', female: 'Samica' },
  ageClasses: { firstYear: 'Prvo leto', secondYear: 'Drugo leto', adult: 'Odrasla žival' },
  facilityKinds: {
    hide: 'Preža',
    feeder: 'Krmišče',
    saltLick: 'Solnica',
    baitSite: 'Mrhovišče',
    wallow: 'Kaluža',
    cabin: 'Lovska koča',
    stand: 'Stojišče',
  },
  eventKinds: { roadkill: 'Povoz', foundDead: 'Pogin', other: 'Drugo' },
};
