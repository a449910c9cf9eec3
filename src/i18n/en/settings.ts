export const settings = {
  settings: {
    language: 'Language',
    units: 'Units',
    unitSystems: { metric: 'Metric', us: 'US' },
    coordFormat: 'Coordinate format',
    appearance: 'Appearance',
    appearances: { automatic: 'Auto', light: 'Light', dark: 'Dark', night: 'Night' },
    defaults: 'Defaults for new records',
    reports: 'Printed on reports',
    operatorPlaceholder: 'Name or unit',
    data: 'Your records',
    dataFooter: 'An import first shows what it will add, and never overwrites a record.',
    deleteAll: 'Delete all data',
    deleteAllTitle: 'Delete all data?',
    deleteAllMessage: 'Every record is deleted and the settings are reset. This cannot be undone.',
    deleteAllConfirm: 'Delete everything',
    deleted: 'All data deleted',
    deleteFailed: 'Some data could not be deleted. Try again.',
  },
  about: {
    title: 'About',
    detail: 'Method, limits, privacy and credits',
    tagline: 'Oil spill response toolkit',
    version: 'Version {{version}}',
    limits: 'Limits',
    spread:
      'The spread outlines the positions reached under a range of windages, wind deflections and currents. It is not a probability.',
    privacy: 'Privacy',
    privacyText:
      'Sillage has no account and sends nothing. Your records stay on this device, and in its system backup if that is on, until you share them.',
    credits: 'Credits',
    shorelineCredit:
      'Shoreline © OpenStreetMap contributors, under the Open Database License (ODbL): openstreetmap.org/copyright',
    methodCredit:
      'Thicknesses are those of the Bonn Agreement Oil Appearance Code. The windage and current bounds of the spread are the defaults of NOAA’s GNOME.',
    softwareCredit:
      'Built with React Native and Expo, with icons from Ionicons, all under the MIT licence.',
  },
};
