export const exchange = {
  export: 'Izvozi',
  import: 'Uvozi',
  formatTitles: { save: 'Izvoz v datoteko', share: 'Deljenje datoteke' },
  exportNote: 'Datoteka vsebuje točne lokacije. Fotografije in videi so navedeni le z imenom.',
  formats: {
    xlsx: { name: 'Excel', purpose: 'Preglednica za lovsko družino' },
    json: { name: 'JSON', purpose: 'Za Zalaz v drugem telefonu' },
    gpx: { name: 'GPX', purpose: 'Za napravo GPS ali navigacijo' },
    kml: { name: 'KML', purpose: 'Za Google Earth in Maps' },
  },
  exporting: 'Priprava datoteke',
  importing: 'Uvažanje',
  finishing: 'Zaključevanje …',
  exportFailed:
    'Datoteka ni ustvarjena. Preverite, ali je v telefonu dovolj prostora, in poskusite znova.',
  saved: 'Datoteka je shranjena',
  partlySaved: 'Izvoz ni popoln. Shranjene datoteke: {{savedCount}} od {{fileCount}}.',
  exportedInParts_one: 'Seznam je izvožen v {{count}} datoteki.',
  exportedInParts_two: 'Dolg seznam je izvožen v {{count}} datotekah. Uvozite vsako posebej.',
  exportedInParts_few: 'Dolg seznam je izvožen v {{count}} datotekah. Uvozite vsako posebej.',
  exportedInParts_other: 'Dolg seznam je izvožen v {{count}} datotekah. Uvozite vsako posebej.',
  shareMessage_one:
    '»{{name}}«, {{count}} vnos. V Zalazu datoteko odprete v meniju Seznami › Uvozi.',
  shareMessage_two:
    '»{{name}}«, {{count}} vnosa. V Zalazu datoteko odprete v meniju Seznami › Uvozi.',
  shareMessage_few:
    '»{{name}}«, {{count}} vnosi. V Zalazu datoteko odprete v meniju Seznami › Uvozi.',
  shareMessage_other:
    '»{{name}}«, {{count}} vnosov. V Zalazu datoteko odprete v meniju Seznami › Uvozi.',
  importFinished: 'Uvoz je končan',
  nothingImported: 'Nič ni bilo uvoženo',
  importFailed:
    'Datoteke ni bilo mogoče prebrati ali shraniti. Preverite, ali je prenesena in ali je v telefonu dovolj prostora.',
  entriesImported_one: '{{amount}} vnos uvožen',
  entriesImported_two: '{{amount}} vnosa uvožena',
  entriesImported_few: '{{amount}} vnosi uvoženi',
  entriesImported_other: '{{amount}} vnosov uvoženih',
  rowsSkipped_one: '{{amount}} vrstica izpuščena',
  rowsSkipped_two: '{{amount}} vrstici izpuščeni',
  rowsSkipped_few: '{{amount}} vrstice izpuščene',
  rowsSkipped_other: '{{amount}} vrstic izpuščenih',
  entriesAbroad: 'Vnosi zunaj Slovenije: {{amount}}. Preverite koordinate.',
  ignoredColumns: 'Stolpci, ki niso uvoženi: {{names}}',
  ignoredSheets: 'Listi brez zahtevanih stolpcev: {{names}}',
  row: 'Vrstica {{rowNumber}}',
  sheetRow: '{{sheetName}}, vrstica {{rowNumber}}',
  openList: 'Odpri seznam',
  pickAnotherFile: 'Izberi drugo datoteko',
  importedSuffix: '(uvoženo)',
  unnamedList: 'Seznam',
  unnamedWaypoint: 'Točka',
  unknownSpeciesLabel: 'Vrsta',
  refusals: {
    fileTooLarge: 'Datoteka je večja od 5 MB. Razdelite jo na manjše.',
    unpackedTooLarge: 'Razširjena datoteka je večja od 100 MB. Razdelite jo na manjše.',
    tooManyRows: 'Datoteka ima več kot 50.000 vrstic. Razdelite jo na manjše.',
    tooComplex:
      'Datoteka ima preveč elementov ali pa so pregloboko ugnezdeni. Shranite samo točke ali preglednico.',
    newerVersion:
      'Datoteka je iz novejšega Zalaza (različica datoteke {{detail}}). Posodobite aplikacijo.',
    missingColumns:
      'Manjkajoči stolpci: {{detail}}. Dodajte jih v glavo preglednice, tudi če ostanejo prazni.',
    duplicateColumn: 'Stolpec »{{detail}}« se pojavi dvakrat. Enega preimenujte ali izbrišite.',
    unknownFormat:
      'Ta oblika datoteke ni podprta. Izberite preglednico s stolpci {{columns}} ali datoteko JSON, GPX, KML ali KMZ.',
    backupArchive:
      'Videti je, da je to varnostna kopija Zalaza. Odprite jo v meniju Nastavitve › Obnovi iz kopije. Uvoz sprejme en seznam, velik do 5 MB.',
    foreignJson: 'Ta datoteka JSON ni seznam iz Zalaza: imeti mora »version«, »list« in »entries«.',
    unsupportedEncoding:
      'Besedilo ni v kodiranju UTF-8, zato bi bili č, š in ž lahko napačni. Shranite ga kot UTF-8 ali kot Excelov delovni zvezek.',
    unbalancedQuotes: 'Narekovaj v datoteki ni zaprt. Shranite jo kot Excelov delovni zvezek.',
    passwordProtected: 'Datoteka je zaščitena z geslom. Shranite kopijo brez gesla.',
    damagedFile: 'Datoteka je poškodovana ali nepopolna. Znova jo shranite ali prenesite.',
    noEntries: 'V datoteki ni vnosov.',
  },
  skipReasons: {
    missingValue: 'Manjka podatek »{{field}}«.',
    invalidValue: '»{{value}}« ni veljavna vrednost za »{{field}}«.',
    textTooLong: 'Besedilo v polju »{{field}}« je daljše od {{value}} znakov.',
    extraValues:
      'Vrstica ima več vrednosti kot glava. Vrednosti z vejico ali podpičjem dajte v narekovaje.',
    formulaError: 'Formula v stolpcu »{{field}}« ima napako ali nima rezultata.',
    unknownType:
      '»{{value}}« ni vrsta vnosa. Vpišite odstrel, škoda, lovski objekt, dogodek, opažanje ali načrtovana aktivnost.',
    ambiguousNumber:
      '»{{value}}« v stolpcu »{{field}}« lahko pomeni tisočice ali decimalke. Zapišite kot 1500 ali 1,5.',
    invalidDate: '»{{value}}« ni datum. Zapišite ga kot 31. 1. 2027 6:30.',
    ambiguousDate:
      'Iz »{{value}}« ni jasno, kaj je dan in kaj mesec. Datum zapišite kot 31. 1. 2027.',
    invalidTime: '»{{value}}« ni ura. Zapišite jo kot 6:30.',
    conflictingTimes: 'Ura ob datumu se ne ujema s stolpcem »{{field}}«.',
    conflictingOffset:
      '»{{value}}« v stolpcu »{{field}}« ne ustreza poletnemu ali zimskemu času na ta dan. Za krajevni čas celico izpraznite.',
    endsBeforeStart: 'Konec ni po začetku.',
    futureDate: 'Datum je v prihodnosti, kar je dovoljeno le za načrtovano aktivnost.',
    missingPosition: 'Manjka lokacija. Vpišite širino in dolžino (lat, lon) ali koordinati GK.',
    invalidGk: 'Koordinati GK nista veljavni. V Sloveniji sta na primer 462131 in 101250.',
    swappedDegrees:
      'Širina in dolžina sta najbrž zamenjani. V Sloveniji je širina okoli 46, dolžina okoli 15.',
    conflictingPositions:
      'Stopinje in koordinate GK kažejo na različna kraja. Izbrišite napačni par.',
    track: 'To je sled ali pot. Uvozijo se samo točke.',
    polygon: 'To je območje. Uvozijo se samo točke.',
    notPoint: 'To ni posamezna točka.',
  },
};
