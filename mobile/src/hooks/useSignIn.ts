import { useState } from 'react';

import { requestSignInCode, verifySignInCode } from '../api/account';
import { hasErrorCode } from '../api/apiError';
import { getLanguage } from '../context/languageStore';
import { translate } from '../locales';
import { CODE_LENGTH } from '../utils/codes';
import { describeError } from '../utils/describeError';
import { useAuth } from './useAuth';
import { useWrite, type WriteOptions } from './useWrite';

/** Mails a sign-in code to the address given to `submit`. */
export function useSignInCodeRequest(options: Omit<WriteOptions<void, string>, 'write'>) {
  return useWrite({
    ...options,
    write: (email: string) => requestSignInCode({ email, language: getLanguage() }),
  });
}

/** Holds the code that was mailed to `email`, and verifies it as soon as it is complete. */
export function useSignInCode(email: string) {
  const { startAuthSession } = useAuth();
  const [code, setCode] = useState('');
  const [isIncomplete, setIncomplete] = useState(false);
  const [isResent, setResent] = useState(false);
  const resend = useSignInCodeRequest({
    onSuccess: () => {
      setCode('');
      setResent(true);
    },
  });
  const verification = useWrite({
    write: async (completeCode: string) =>
      startAuthSession(await verifySignInCode({ email, code: completeCode })),
  });
  const isCodeRefused = hasErrorCode(verification.error, 'sign_in_code_invalid', 'sign_in_code_expired');

  function clearMessages(): void {
    setIncomplete(false);
    setResent(false);
    if (verification.error) verification.reset();
    if (resend.error) resend.reset();
  }

  function changeCode(newCode: string): void {
    // A ninth digit leaves the code as it is, and must not use up one of the five attempts.
    if (newCode === code) return;
    setCode(newCode);
    clearMessages();
    if (newCode.length === CODE_LENGTH) verification.submit(newCode);
  }

  function submitCode(): void {
    clearMessages();
    if (code.length === CODE_LENGTH) verification.submit(code);
    else setIncomplete(true);
  }

  function resendCode(): void {
    clearMessages();
    resend.submit(email);
  }

  function getFieldError(): string | undefined {
    if (isIncomplete) return translate('entry.code.incomplete');
    return isCodeRefused ? describeError(verification.error) : undefined;
  }

  return {
    code,
    fieldError: getFieldError(),
    requestError: resend.error ?? (isCodeRefused ? null : verification.error),
    isVerifying: verification.isPending,
    isResending: resend.isPending,
    isResent,
    changeCode,
    submitCode,
    resendCode,
  };
}
