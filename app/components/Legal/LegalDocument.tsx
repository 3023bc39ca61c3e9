import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LEGAL_DOCUMENTS, type LegalDocumentName } from '../../../domain/legal/documents';
import { Screen } from '../Common/Screen';
import { ScrollBody } from '../Common/ScrollBody';
import { LegalSections } from './LegalSections';

type LegalDocumentProps = { name: LegalDocumentName };

export function LegalDocument({ name }: LegalDocumentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      title={t(`legal.documents.${name}.title`)}
      subtitle={t(`legal.documents.${name}.subtitle`)}
      onBack={() => navigation.goBack()}
    >
      <ScrollBody tabIndex={0}>
        <LegalSections sections={LEGAL_DOCUMENTS[name]} />
      </ScrollBody>
    </Screen>
  );
}
