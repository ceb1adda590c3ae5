export const notifications = {
  screenTitle: 'Notifications',
  toggle: 'Season notifications',
  toggleHint: 'A notification at about 08:00 on the first and last day of a season',
  permissionHint: 'Notifications are off because the phone does not allow them for Zalaz.',
  scheduleFailed:
    'Season notifications could not be scheduled. Zalaz will try again when you next open it.',
  followedSpecies: 'Followed species',
  followedCount: '{{followedCount}} of {{speciesCount}}',
  allSpecies: 'All species',
  allYearHint: 'Open all year, so there is nothing to announce',
  follow: 'Follow this species',
  next: 'Next notification',
  title: 'Hunting seasons, {{date}}',
  opening: 'Season opens: {{seasons}}',
  ending: 'Season ends, last day: {{seasons}}',
};
