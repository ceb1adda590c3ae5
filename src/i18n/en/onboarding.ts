export const onboarding = {
  accept: 'I understand and accept',
  locationTitle: 'See where you stand',
  locationMessage:
    'With your location, Zalaz shows which hunting ground you are in and how far the boundary is, and places your entries on the map.',
  locationPrivacy: 'Location is used only while the app is open.',
  allowLocation: 'Allow location',
  skip: 'Skip',
};
