export const settings = {
  language: 'Language',
  theme: 'Theme',
  followPhone: 'Automatic',
  light: 'Light',
  dark: 'Dark',
  yourData: 'Your data',
  clearPins: 'Clear pins',
  pinCount_one: '{{count}} pinned point',
  pinCount_other: '{{count}} pinned points',
  noPins: 'No pinned points',
  clearPinsTitle: 'Clear all pins?',
  clearPinsMessage_one: 'This removes your pinned point from this phone. It can’t be undone.',
  clearPinsMessage_other: 'This removes your {{count}} pinned points from this phone. It can’t be undone.',
  clearPinsConfirm: 'Clear all',
  pinsCleared: 'Pins cleared',
  version: 'Kilopost version {{version}}',
  privacy: {
    title: 'Privacy and data sources',
    privacyHeading: 'Privacy',
    sourcesHeading: 'Data sources',
    location: {
      title: 'Your location stays on this phone',
      body: 'Near me downloads the points of an area about 150 km wide, and works out distances here. Your position is never sent or stored.',
    },
    account: {
      title: 'No account, no tracking',
      body: 'Road conditions need no sign-in. There are no ads and no analytics. Staff sign in with their existing web account.',
    },
    pins: {
      title: 'Pins are saved on this phone',
      body: 'To refresh them, the app asks for those points without saying who you are.',
    },
    map: {
      title: 'Maps come from Google',
      body: 'Google receives the map area that you look at. Kilopost never gives it your position.',
    },
    roads: {
      title: 'Traffic, floods and equipment',
      body: 'From the rural roads authority’s counters, gauges and field staff. Only the authority says whether a road is passable.',
    },
    air: {
      title: 'Air quality',
      body: 'From monitoring stations near the road; each value names its source. PM2.5 is a 24-hour average, shown on the US EPA scale.',
    },
    age: {
      title: 'Every reading has its time',
      body: 'Times are Thailand time. A reading older than 2 hours turns grey. Conditions change fast, so follow the signs and officers on the road.',
    },
  },
};
