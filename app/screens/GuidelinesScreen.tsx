import { LegalDocument } from '../components/Legal/LegalDocument';

export function GuidelinesScreen() {
  return <LegalDocument name="guidelines" />;
}
