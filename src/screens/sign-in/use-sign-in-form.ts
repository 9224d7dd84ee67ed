import { useEffect, useEffectEvent, useState } from 'react';

import type { Credentials } from '../../api/account-service';
import { useSession } from '../../auth/session';
import { useErrorDescriber } from '../../bootstrap/use-error-handler';
import { TimeoutError } from '../../core/timeout';
import { omitValidFields, type FieldError } from '../../core/validation';
import type { Status } from '../../ui/Notice';
import { useForm } from '../../ui/use-form';

export type SignInMode = 'signIn' | 'createAccount' | 'resetPassword';

interface SubmitResult {
  status: Status;
  message: string;
  isTimeout?: boolean;
}

const TIMEOUT_RESULT: SubmitResult = {
  status: 'danger',
  message: 'That took too long. Check your connection.',
  isTimeout: true,
};

function validateEmail(email: string): FieldError {
  if (email === '') return 'Enter your email address';
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email)
    ? undefined
    : 'Enter an address like name@example.com';
}

export function useSignInForm() {
  const session = useSession();
  const describeError = useErrorDescriber();
  const [mode, setMode] = useState<SignInMode>('signIn');
  const [result, setResult] = useState<SubmitResult>();

  async function sendRequest({ email, password }: Credentials) {
    if (mode !== 'resetPassword') return session[mode]({ email, password });
    await session.sendPasswordReset(email);
    setResult({
      status: 'success',
      message: `If ${email} has an account, a reset link is on its way.`,
    });
  }

  const form = useForm<Credentials>({
    initialValues: { email: '', password: '' },
    validate: ({ email, password }) =>
      omitValidFields({
        email: validateEmail(email.trim()),
        password: password === '' && mode !== 'resetPassword' ? 'Enter a password' : undefined,
      }),
    async onSubmit({ email, password }) {
      setResult(undefined);
      try {
        await sendRequest({ email: email.trim(), password });
      } catch (error) {
        if (error instanceof TimeoutError) setResult(TIMEOUT_RESULT);
        else
          setResult({
            status: 'danger',
            message: describeError(error, 'Something went wrong. Try again.'),
          });
      }
    },
  });

  const submitIfFilled = useEffectEvent(() => {
    if (form.values.email && form.values.password) void form.submit();
  });

  // "Create account" under a filled-in form needs no second press.
  useEffect(() => {
    if (mode === 'createAccount') submitIfFilled();
  }, [mode]);

  function changeMode(nextMode: SignInMode) {
    setMode(nextMode);
    setResult(undefined);
    form.setErrors({});
  }

  return { form, mode, changeMode, result };
}
