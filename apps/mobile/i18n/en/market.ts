import { materialNames } from '@junk-market/domain/wording/material-names';

export const market = {
  offline: 'You are offline. This is what was saved on this device.',
  update: {
    title: 'Update the app',
    required: 'This version is too old for this market. Your drafts are kept.',
    where: 'Get the new version from where you installed the app.',
    advised: 'Some news cannot be shown until you update the app.',
    action: 'Update',
  },
  gone: {
    title: 'This request is not here any more',
    message: 'It was taken, cancelled or ran out of time. Finished sales are in History.',
  },
  notKept: {
    title: 'This request is not on this device',
    message: 'It will open when you are back online.',
  },
  // In place of the refusals that give a developer a field's path or a cause in English.
  refusal: {
    outOfRange: 'This is too large or too small',
    invalidField: 'Something is missing or not valid. Check it and try again',
    malformedBody: 'The server could not read this. Try again',
    serviceDown: 'A service that this needs is not answering. Try again',
    storeUnavailable: 'The server cannot save right now. Try again',
  },
  map: {
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    recentre: 'Centre the map again',
    unavailable: 'This device cannot draw the map.',
    group_one: '{{count}} request here',
    group_other: '{{count}} requests here',
    metres: '{{metres}} m',
  },
  category: {
    paper: 'Paper',
    plastic: 'Plastic',
    metal: 'Metal',
    glass: 'Glass',
    electronics: 'Electronics',
    other: 'Other',
  },
  material: materialNames,
} as const;
