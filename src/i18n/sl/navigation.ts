export const navigation = {
  Game: 'Divjad',
  Seasons: 'Lovne dobe',
  Map: 'Zemljevid',
  Weather: 'Vreme',
  Regulations: 'Predpisi',
  Lists: 'Seznami',
  Group: 'Skupina',
  Settings: 'Nastavitve',
  About: 'O aplikaciji',
};
