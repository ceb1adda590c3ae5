export const entries = {
  types: {
    harvest: 'Harvest',
    damage: 'Damage',
    facility: 'Facility',
    event: 'Event',
    observation: 'Observation',
    plannedActivity: 'Planned activity',
  },
  sexes: { male: 'Male', female: 'Female' },
  ageClasses: { firstYear: 'First year', secondYear: 'Second year', adult: 'Adult' },
  facilityKinds: {
    hide: 'Hide',
    feeder: 'Feeder',
    saltLick: 'Salt lick',
    baitSite: 'Bait site',
    wallow: 'Wallow',
    cabin: 'Cabin',
    stand: 'Stand',
  },
  eventKinds: { roadkill: 'Roadkill', foundDead: 'Found dead', other: 'Other' },
};
