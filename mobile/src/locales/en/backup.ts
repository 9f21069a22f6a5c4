/** Export, restore and delete-all. */
export const backup = {
  title: 'Backup',
  row: { value: 'Export or restore', lastExport: 'Last exported {{date}}' },
  kinds: {
    entries: 'Entries',
    photos: 'Photos',
    summaries: 'Day summaries',
    memos: 'Memos',
    retrospectives: 'Retrospectives',
  },
  overview: {
    lastExport: 'Last export',
    neverExported: 'No backup yet',
    onlyCopy:
      'Galpi keeps nothing in the cloud. A backup is your only other copy, and the only way to a new phone.',
    contents: 'What goes into it',
    noSecrets:
      'Your settings and usual busy hours go too. Keys never do, so a backup holds no AI key and no View Together rooms.',
  },
  progress: {
    starting: 'Getting ready',
    photos: 'Photo {{completedCount, number}} of {{totalCount, number}}',
  },
  unchanged: 'Nothing was changed. The diary on this phone is as it was.',
  export: {
    start: 'Export a backup',
    runningTitle: 'Packing your diary',
    runningBody: 'Keep Galpi open. With many photos this takes a few minutes.',
    readyTitle: 'Your backup is ready',
    readyBody:
      'Keep it somewhere other than this phone. Galpi can’t tell whether it was saved, so check that it arrived.',
    notEncrypted: 'The file has no password. Anyone who has it can read your diary.',
    missingPhotos_one:
      '1 photo couldn’t be read on this phone, so its picture isn’t in the backup. Everything else is.',
    missingPhotos_other:
      '{{count, number}} photos couldn’t be read on this phone, so their pictures aren’t in the backup. Everything else is.',
    contents: 'What is in it',
    shareAgain: 'Save or send again',
    shareFailed: 'The share sheet didn’t open, so the backup isn’t saved yet. Try again below.',
    failedTitle: 'The backup wasn’t made',
    storageFailed:
      'Galpi couldn’t write the file. It needs about as much free space as your photos take. Free some space and try again.',
  },
  import: {
    start: 'Restore from a backup',
    pickerFailed: 'The file picker didn’t open. Nothing was changed. Try again.',
    checkingTitle: 'Checking the backup',
    checkingBody:
      'Keep Galpi open while it checks every record and photo. Nothing changes until you confirm.',
    failedTitle: 'This file can’t be restored',
    storageFailed:
      'Galpi couldn’t unpack it. A restore needs free space of about twice the file’s size. Free some space and try again.',
    pickAgain: 'Choose a file',
    doneTitle: 'Your diary is back',
    doneBody: 'Everything in the backup is now on this phone, with your settings.',
    roomsPaused:
      'Sharing is paused. To share again, open each room in View Together and confirm what it will send.',
    contents: 'What was restored',
    openToday: 'Go to Today',
  },
  review: {
    restore: {
      title: 'Restore this backup?',
      body: 'It was made on {{date}} at {{time}}. Its settings and usual busy hours replace this phone’s.',
      confirm: 'Restore',
    },
    replace: {
      title: 'Replace your diary?',
      body: 'The backup of {{date}} at {{time}} will replace the whole diary and the settings on this phone. This can’t be undone.',
      confirm: 'Replace with this backup',
    },
    currentColumn: 'This phone',
    backupColumn: 'Backup',
    row: '{{kind}}: {{current}} on this phone, {{backup}} in the backup',
    newerEntries_one: '1 entry was written or changed after this backup. That change will be lost.',
    newerEntries_other:
      '{{count, number}} entries were written or changed after this backup. Those changes will be lost.',
    missingPhotos_one: '1 photo had no readable picture when this backup was made.',
    missingPhotos_other:
      '{{count, number}} photos had no readable picture when this backup was made.',
    roomsWillPause: 'You stay in your rooms, but sharing pauses until you confirm it again.',
    commitFailed:
      'The restore couldn’t be saved, and your diary is unchanged. Check the phone’s free space and try again.',
  },
  problems: {
    unreadable:
      'Galpi couldn’t copy the file. Check the phone’s free space. If the file is in a cloud drive, download it to the phone first.',
    notZip:
      'It isn’t a zip file. Choose the file that Galpi exported; its name starts with “galpi-backup”.',
    truncated:
      'The file is cut short, as when a download or a copy stops early. Get the whole file and try again.',
    corruptDirectory: 'The zip’s list of contents is damaged. Try another copy of the backup.',
    corruptFile: '“{{fileName}}” inside the zip is damaged. Try another copy of the backup.',
    encrypted: 'The zip has a password. Unpack it, zip it again without one, and try again.',
    unsupportedCompression:
      'The zip uses a kind of compression that Galpi can’t read. Use the original backup, or zip it again with standard (Deflate) compression.',
    notBackup:
      'The zip has no data.json from Galpi, so it isn’t a backup. If the backup is a zip inside this one, unpack it first.',
    multipleBackups:
      'The zip holds more than one data.json. Zip only the backup you want and try again.',
    unsafeName:
      'The zip names a file outside its own folder (“{{fileName}}”), which a Galpi backup never does. Use the original backup.',
    missingPhoto:
      'The photo “{{fileName}}” is missing from the zip. Try another copy of the backup.',
    newerSchema: 'The backup was made by a newer version of Galpi. Update Galpi and try again.',
    invalidJson:
      'Its data.json isn’t valid JSON in UTF-8. If the file was edited, use the original backup.',
    invalidField:
      'In data.json, the value of “{{fieldPath}}” is missing or not valid. If the file was edited, use the original backup.',
    duplicateField:
      'In data.json, “{{fieldPath}}” repeats an earlier record. If the file was edited, use the original backup.',
    tooManyItems: 'The backup is over Galpi’s limit of {{maxCount, number}} records or files.',
    tooLarge: 'A part of the backup is over Galpi’s limit of {{maxSize}}.',
  },
  deleteAll: {
    row: 'Delete all data',
    title: 'Delete all data?',
    body: 'Every entry, photo, summary, memo and retrospective is erased from this phone, with your settings, keys and alarms. You also leave every room. This can’t be undone.',
    noBackup: 'You haven’t exported a backup, so there is no other copy.',
    lastBackup: 'Your last export was on {{date}}.',
    exportFirst: 'Export a backup first',
    confirm: 'Delete everything',
    failed: 'Some of your data couldn’t be deleted. Try again.',
    done: 'All data was deleted.',
    unreached: {
      title_one: 'A room couldn’t be reached',
      title_other: '{{count}} rooms couldn’t be reached',
      body: 'You have left {{roomNames}} on this phone, but what you shared is still there. If you delete anyway, the shared copy stays for up to {{dayCount}} days. Your diary hasn’t been deleted yet.',
      retry: 'Retry',
      confirm: 'Delete anyway',
    },
  },
};
