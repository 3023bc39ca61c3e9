import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { publicContract, type Input } from '../../../domain/contract';
import { hasErrorReason } from '../../../domain/errors';
import { signInWithToken } from '../../controllers/session/sessionController';
import { callOperation } from '../../services/apiService';
import { useLinkStore } from '../../stores/linkStore';
import { useAction } from '../api/useAction';
import { useCodeRequest } from './useCodeRequest';

/** The `referral` step follows a correct mailed code whose referral code was refused. */
type SignInStep = 'email' | 'code' | 'referral';

export type SignInFlow = ReturnType<typeof useSignIn>;

export function useSignIn() {
  const [step, setStep] = useState<SignInStep>('email');
  const [code, setCode] = useState('');
  const [attemptId] = useState(randomUUID);
  const [typedReferral, setReferral] = useState<string>();
  const invitationCode = useLinkStore((state) => state.referralCode);
  const referral = typedReferral ?? invitationCode ?? '';
  const emailForm = useForm({
    resolver: zodResolver(publicContract.requestCode.input),
    defaultValues: { email: '' },
  });

  function showEmptyCodeStep() {
    setCode('');
    setStep('code');
  }

  const verification = useAction(signInWithCode, {
    isErrorInline: true,
    onError: (error) => {
      if (hasErrorReason(error, 'wrongCode') || hasErrorReason(error, 'tooManyAttempts')) {
        showEmptyCodeStep();
      }
      if (hasErrorReason(error, 'referralNotFound') || hasErrorReason(error, 'ownReferralCode')) {
        setStep('referral');
      }
    },
  });

  const codeRequest = useCodeRequest(() => {
    verification.reset();
    showEmptyCodeStep();
  });

  function showEmailStep() {
    codeRequest.reset();
    setStep('email');
  }

  function verifyCode(overrides: { code?: string; referral?: string } = {}) {
    const email = codeRequest.recipient;
    codeRequest.reset();
    verification.mutate({ email, code, referral, attemptId, ...overrides });
  }

  return {
    step,
    emailForm,
    code,
    setCode,
    referral,
    setReferral,
    codeRequest,
    verification,
    verifyCode,
    showEmailStep,
  };
}

async function signInWithCode(input: Input<'verifyCode'>): Promise<void> {
  const { token } = await callOperation('verifyCode', input);
  await signInWithToken(token);
  useLinkStore.setState({ referralCode: null });
}
