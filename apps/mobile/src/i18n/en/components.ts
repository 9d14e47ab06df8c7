export const components = {
  clearSearch: 'Clear search',
  errorTitle: 'That didn’t load',
  offlineTitle: 'You’re offline',
  offlineMessage: 'This will load when you reconnect.',
  nextPageFailed: 'Older items didn’t load.',
  scrollToNewest: 'Go to newest',
  showSomeone: 'Show full screen',
  flipText: 'Turn towards the other person',
  tooLong_one: '1 character too long. A message holds up to {{limit, number}}.',
  tooLong_other: '{{count, number}} characters too long. A message holds up to {{limit, number}}.',
  permission: {
    microphone: {
      title: 'Tolka can’t hear you',
      message: 'Allow the microphone in Settings. Tolka listens only when you ask it to.',
    },
    camera: {
      title: 'Tolka can’t use the camera',
      message: 'Allow the camera in Settings. Tolka uses it only while you can see the picture.',
    },
    photos: {
      title: 'Tolka can’t open your photos',
      message: 'Allow photos in Settings. Tolka reads only the photo that you choose.',
    },
  },
};
