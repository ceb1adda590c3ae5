export const location = {
  formats: { wgs: 'WGS84', gk: 'D48/GK', mapLink: 'Map link' },
  copy: 'Copy {{formatName}}: {{text}}',
  failures: {
    permissionDenied: {
      title: 'Location is not allowed',
      message: 'To see where you are, allow Zalaz to use your location in the phone’s settings.',
    },
    servicesDisabled: {
      title: 'Location is turned off',
      message: 'Turn on location in the phone’s settings, then try again.',
    },
    noFix: {
      title: 'No GPS signal',
      message: 'Move to where you can see more of the sky, then try again.',
    },
  },
};
