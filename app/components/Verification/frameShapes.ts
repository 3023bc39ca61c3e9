import { StyleSheet } from 'react-native';

import { radii } from '../../constants/theme';

/** The ISO/IEC 7810 ID-1 format, in millimeters. */
const ID_CARD_ASPECT_RATIO = 85.6 / 53.98;

export const frameShapes = StyleSheet.create({
  document: { aspectRatio: ID_CARD_ASPECT_RATIO, borderRadius: radii.card },
  selfie: { aspectRatio: 3 / 4, borderRadius: '50%' },
});
