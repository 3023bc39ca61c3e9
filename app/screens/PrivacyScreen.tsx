import { LegalDocument } from '../components/Legal/LegalDocument';

export function PrivacyScreen() {
  return <LegalDocument name="privacy" />;
}
