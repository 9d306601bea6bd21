export const phone = {
  newVersion: 'A new version is ready. Tap to reload.',
  errors: {},
};
