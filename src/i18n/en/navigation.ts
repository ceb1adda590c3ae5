export const navigation = {
  Game: 'Game',
  Seasons: 'Seasons',
  Map: 'Map',
  Weather: 'Weather',
  Regulations: 'Regulations',
  Lists: 'Lists',
  Group: 'Group',
  Settings: 'Settings',
  About: 'About',
};
