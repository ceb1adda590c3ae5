export const exchange = {
  export: 'Export',
  import: 'Import',
  formatTitles: { save: 'Export to a file', share: 'Share as a file' },
  exportNote: 'The file holds exact locations. Photos and videos are listed by name only.',
  formats: {
    xlsx: { name: 'Excel', purpose: 'A table for the hunting club' },
    json: { name: 'JSON', purpose: 'For Zalaz on another phone' },
    gpx: { name: 'GPX', purpose: 'For a GPS unit or a navigation app' },
    kml: { name: 'KML', purpose: 'For Google Earth and My Maps' },
  },
  exporting: 'Preparing the file',
  importing: 'Importing',
  finishing: 'Finishing…',
  exportFailed: 'The file was not created. Check that the phone has free space and try again.',
  saved: 'File saved',
  partlySaved: 'The export is incomplete. Files saved: {{savedCount}} of {{fileCount}}.',
  exportedInParts_one: 'The list was exported in {{count}} file.',
  exportedInParts_other: 'This long list was exported in {{count}} files. Import each separately.',
  shareMessage_one: '“{{name}}”, {{count}} entry. In Zalaz, open the file under Lists › Import.',
  shareMessage_other:
    '“{{name}}”, {{count}} entries. In Zalaz, open the file under Lists › Import.',
  importFinished: 'Import finished',
  nothingImported: 'Nothing was imported',
  importFailed:
    'The file could not be read or saved. Check that it is downloaded and that the phone has free space.',
  entriesImported_one: '{{amount}} entry imported',
  entriesImported_other: '{{amount}} entries imported',
  rowsSkipped_one: '{{amount}} rows skipped',
  rowsSkipped_other: '{{amount}} rows skipped',
  entriesAbroad: 'Entries outside Slovenia: {{amount}}. Check their coordinates.',
  ignoredColumns: 'Columns not imported: {{names}}',
  ignoredSheets: 'Sheets without the required columns: {{names}}',
  row: 'Row {{rowNumber}}',
  sheetRow: '{{sheetName}}, row {{rowNumber}}',
  openList: 'Open list',
  pickAnotherFile: 'Choose another file',
  importedSuffix: '(imported)',
  unnamedList: 'List',
  unnamedWaypoint: 'Point',
  unknownSpeciesLabel: 'Species',
  refusals: {
    fileTooLarge: 'The file is larger than 5 MB. Split it into smaller files.',
    unpackedTooLarge: 'Unpacked, the file is larger than 100 MB. Split it into smaller files.',
    tooManyRows: 'The file has more than 50,000 rows. Split it into smaller files.',
    tooComplex:
      'The file has too many elements, or they are nested too deeply. Save only the points or the table in it.',
    newerVersion:
      'The file comes from a newer version of Zalaz (file version {{detail}}). Update the app.',
    missingColumns:
      'Missing columns: {{detail}}. The header row needs each of them, even if its cells stay empty.',
    duplicateColumn: 'The column “{{detail}}” appears twice. Rename or delete one of them.',
    unknownFormat:
      'This file format is not supported. Choose a table with the columns {{columns}}, or a JSON, GPX, KML or KMZ file.',
    backupArchive:
      'This looks like a Zalaz backup. Open it under Settings › Restore from a backup. Import takes a single list of up to 5 MB.',
    foreignJson: 'This JSON file is not a Zalaz list: it needs “version”, “list” and “entries”.',
    unsupportedEncoding:
      'The text is not in the UTF-8 encoding, so č, š and ž could be misread. Save it as UTF-8 or as an Excel workbook.',
    unbalancedQuotes: 'A quotation mark in the file is not closed. Save it as an Excel workbook.',
    passwordProtected: 'The file is protected with a password. Save a copy without it.',
    damagedFile: 'The file is damaged or incomplete. Save or download it again.',
    noEntries: 'The file has no entries.',
  },
  skipReasons: {
    missingValue: '“{{field}}” is missing.',
    invalidValue: '“{{value}}” is not valid for “{{field}}”.',
    textTooLong: '“{{field}}” is longer than {{value}} characters.',
    extraValues:
      'The row has more values than the header. Put values with a comma or semicolon in quotes.',
    formulaError: 'The formula in “{{field}}” has an error or no result.',
    unknownType:
      '“{{value}}” is not an entry type. Use harvest, damage, facility, event, observation or planned activity.',
    ambiguousNumber:
      '“{{value}}” in “{{field}}” can mean thousands or decimals. Write it like 1500 or 1.5.',
    invalidDate: '“{{value}}” is not a date. Write it like 31. 1. 2027 6:30.',
    ambiguousDate: 'Day and month are ambiguous in “{{value}}”. Write the date like 31. 1. 2027.',
    invalidTime: '“{{value}}” is not a time. Write it like 6:30.',
    conflictingTimes: 'The date has a different time than the column “{{field}}”.',
    conflictingOffset:
      '“{{value}}” in “{{field}}” does not match summer or winter time on that date. Clear the cell to use local time.',
    endsBeforeStart: 'The end is not after the start.',
    futureDate: 'The date is in the future, which only a planned activity may be.',
    missingPosition: 'The location is missing. Fill in lat and lon, or gkE and gkN.',
    invalidGk: 'The GK coordinates are not valid. In Slovenia they look like 462131 and 101250.',
    swappedDegrees:
      'Latitude and longitude look swapped. In Slovenia lat is about 46 and lon about 15.',
    conflictingPositions:
      'The degrees and the GK coordinates point to different places. Clear the wrong pair.',
    track: 'This is a track or route. Only points are imported.',
    polygon: 'This is a polygon. Only points are imported.',
    notPoint: 'This is not a single point.',
  },
};
