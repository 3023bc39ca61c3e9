import { useEffect } from 'react';

import { BadgeBenefitsPanel } from '../components/Verification/BadgeBenefitsPanel';
import { IdCheckForm } from '../components/Verification/IdCheckForm';
import { VerificationLayout } from '../components/Verification/VerificationLayout';
import { useAccount } from '../hooks/account/useAccount';
import { useCapabilities } from '../hooks/account/useCapabilities';
import { ID_CHECK_DRAFT_KEY } from '../hooks/verification/useIdCheckForm';
import { deleteDraft } from '../stores/draftStore';

export function VerificationScreen() {
  const { verification } = useAccount();
  const { hasMedia } = useCapabilities();
  const isSubmitted = verification === 'pending' || verification === 'verified';

  // The status, unlike the call's response, also confirms a submission whose response was lost.
  useEffect(() => {
    if (isSubmitted) deleteDraft(ID_CHECK_DRAFT_KEY);
  }, [isSubmitted]);

  if (hasMedia && !isSubmitted) return <IdCheckForm />;
  return <VerificationLayout>{isSubmitted && <BadgeBenefitsPanel />}</VerificationLayout>;
}
