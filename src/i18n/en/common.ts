export const common = {
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    labelled: '{{label}}: {{value}}',
    loading: 'Loading',
    percent: '{{value}}%',
    retry: 'Try again',
    save: 'Save',
    section: '{{label}} {{first}} to {{last}}',
    understood: 'Got it',
  },
  tabs: {
    convert: 'Convert',
    trajectory: 'Trajectory',
    quantify: 'Quantify',
    dispersant: 'Dispersant',
    settings: 'Settings',
  },
  crash: {
    title: 'This screen stopped working',
    text: 'Your saved records and your unsaved text are kept.',
  },
  storage: {
    damaged:
      'Some stored data was damaged. What could be read has been recovered: check your latest changes.',
    unreadable: 'The stored data cannot be read right now. It has been left untouched.',
    newerVersion: 'This data was saved by a newer version of Sillage. Update the app to open it.',
    unwritten: 'Your latest changes are not stored yet. Free some space before you close the app.',
    writeFailed: 'Could not save. Your work is still here: free some space and try again.',
  },
  report: {
    disclaimer:
      'These results are estimates from simple models and from the figures entered. Check them against observation and expert advice before acting.',
    shortDisclaimer: 'Estimate only.',
    inputs: 'Inputs',
    issued: 'Issued',
    method: 'Method and limits',
    operator: 'Operator',
    total: 'Total',
  },
};
