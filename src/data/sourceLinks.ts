/** The sources credited in About, in display order. Their texts are under `about.sources`. */
export const SOURCE_LINKS = [
  { id: 'seasons', url: 'https://www.uradni-list.si/1/objava.jsp?urlid=2004101&stevilka=4348' },
  { id: 'grounds', url: 'https://prostor.zgs.gov.si/pregledovalnik/' },
  { id: 'tiles', url: 'https://creativecommons.org/licenses/by/4.0/' },
  { id: 'baseMap', url: 'https://www.google.com/help/terms_maps/' },
  { id: 'forecast', url: 'https://creativecommons.org/licenses/by/4.0/' },
  { id: 'radar', url: 'https://meteo.arso.gov.si/' },
  { id: 'outline', url: 'https://www.naturalearthdata.com/' },
  { id: 'icons', url: 'https://game-icons.net/' },
] as const;
