import { useTranslation } from 'react-i18next';

import { useSignIn } from '../../hooks/signIn/useSignIn';
import { Sheet } from '../Common/Sheet';
import { CodeSection } from './CodeSection';
import { EmailSection } from './EmailSection';
import { ReferralSection } from './ReferralSection';

type SignInSheetProps = { isOpen: boolean; onClose: () => void };

/** The flow's state is outside the sheet's content, so closing the sheet loses nothing. */
export function SignInSheet({ isOpen, onClose }: SignInSheetProps) {
  const { t } = useTranslation();
  const flow = useSignIn();

  return (
    <Sheet isOpen={isOpen} title={t(`signIn.${flow.step}.title`)} onClose={onClose}>
      {flow.step === 'email' && <EmailSection flow={flow} />}
      {flow.step === 'code' && <CodeSection flow={flow} />}
      {flow.step === 'referral' && <ReferralSection flow={flow} />}
    </Sheet>
  );
}
