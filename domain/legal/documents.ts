import type texts from './en.json';

export type LegalSectionName = keyof typeof texts.sections;

/** The app and the public pages render the same sections from the same texts. */
export const LEGAL_DOCUMENTS = {
  guidelines: [
    'notDating',
    'notBooking',
    'beReal',
    'beKind',
    'meetSafely',
    'adultsOnly',
    'speakUp',
  ],
  privacy: [
    'stored',
    'visible',
    'location',
    'idChecks',
    'processors',
    'retention',
    'choices',
    'deletionNow',
    'deletionLater',
    'deletionKept',
  ],
  deletion: ['deletionRequest', 'deletionNow', 'deletionLater', 'deletionKept'],
} satisfies Record<keyof typeof texts.documents, LegalSectionName[]>;

export type LegalDocumentName = keyof typeof LEGAL_DOCUMENTS;
export const LEGAL_DOCUMENT_NAMES = Object.keys(LEGAL_DOCUMENTS) as LegalDocumentName[];
