/** Photos, the memo and memories. */
export const diary = {
  photos: {
    title: 'Photos',
    add: 'Add photo',
    addShort: 'Add',
    adding: 'Adding photo {{number}} of {{total}}',
    numbered: 'Photo {{number}}',
    position: '{{number}} of {{total}}',
    pickerFailed: 'Your photos couldn’t be fetched from the library. Nothing was lost. Try again.',
    failed: {
      unreadable_one: '{{names}} couldn’t be read. Check that it opens in your photo library.',
      unreadable_other: '{{names}} couldn’t be read. Check that they open in your photo library.',
      storage_one: '{{names}} couldn’t be saved. Check the phone’s free space and add it again.',
      storage_other:
        '{{names}} couldn’t be saved. Check the phone’s free space and add them again.',
      count_one: '{{count}} photo couldn’t be added.',
      count_other: '{{count}} photos couldn’t be added.',
      dismiss: 'Dismiss',
      show: 'See why',
      othersKept_one: 'The other photo was kept.',
      othersKept_other: 'The other {{count}} photos were kept.',
    },
  },
  viewer: {
    previous: 'Previous photo',
    next: 'Next photo',
    caption: 'Caption',
    captionPlaceholder: 'Add a caption…',
    delete: 'Delete photo',
    deleteTitle: 'Delete this photo?',
    deleteBody:
      'It leaves your diary for good, with its caption. The original in your photo library isn’t touched.',
    deleteFailed: 'The photo couldn’t be deleted, and is still in your diary. Try again.',
    emptyTitle: 'No photos on this day',
    emptyBody: 'Go back to the day’s page to add some.',
    unreadable: 'This photo’s file can’t be opened. Add it again, or restore it from a backup.',
  },
  memo: {
    title: 'Memo',
    placeholder: 'Anything to remember about this day…',
  },
  autosave: {
    saved: 'Saved',
    failed: 'This couldn’t be saved yet. Your words are still here. Check the phone’s free space.',
    failedOnLeave: 'The last words you typed couldn’t be saved.',
    full: 'That’s the limit of {{maxLength, number}} characters. Anything beyond it wasn’t added.',
  },
  memories: {
    yearAgo: '1 year ago',
    monthAgo: '1 month ago',
  },
  counts: {
    planned: '{{count}} planned',
    done: '{{doneCount}} of {{entryCount}} done',
    photos_one: '{{count}} photo',
    photos_other: '{{count}} photos',
  },
};
