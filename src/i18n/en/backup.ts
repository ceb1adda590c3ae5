export const backup = {
  title: 'Backup',
  noBackup: 'No backup made on this phone yet',
  lastBackup: 'Last backup',
  description:
    'One file with all lists, entries, photos, videos and settings. It holds exact locations, so keep it somewhere private, off this phone.',
  restoreDescription:
    'Restoring deletes nothing. If an entry is both on the phone and in the backup, the newer version stays.',
  create: 'Back up now',
  creating: 'Making the backup',
  keepOpen: 'Keep Zalaz open. With many videos this takes a while.',
  shareTitle: 'Zalaz backup',
  notCreated: 'No backup was made',
  readyTitle: 'Now save the backup',
  readyMessage:
    'It is ready ({{size}}). Save it to a cloud drive or memory card, or send it to another device.',
  saveToFile: 'Save to a file',
  discard: 'Discard',
  deliveryFailed: 'The backup was not saved. Check that there is space for it and try again.',
  missingFiles_one: '{{count}} photo or video was no longer on the phone and is not in the backup.',
  missingFiles_other:
    '{{count}} photos or videos were no longer on the phone and are not in the backup.',
  restore: 'Restore from a backup',
  restoring: 'Checking and restoring',
  restored: 'Backup restored',
  restoredMessage: 'Made on {{time}}. Its settings now apply.',
  counts: {
    addedListCount: 'Lists added',
    addedEntryCount: 'Entries added',
    updatedEntryCount: 'Entries updated',
    addedFileCount: 'Photos and videos added',
    keptEntryCount: 'Entries already on this phone',
  },
  notRestored: 'Nothing was changed',
  refusals: {
    notBackup:
      'This file is not a Zalaz backup, whose name starts with “Zalaz-backup”. Open an exported list (Excel, JSON, GPX or KML) under Lists › Import.',
    damaged: 'The backup is incomplete or damaged. Download or copy it again, or choose another.',
    newerVersion: 'The backup comes from a newer version of Zalaz. Update the app and try again.',
    unsafePath:
      'The backup refers to files outside itself, so it is not safe to restore. Choose a backup exactly as Zalaz made it.',
    insufficientSpace: 'The phone has too little space. Free up at least {{size}} and try again.',
  },
};
