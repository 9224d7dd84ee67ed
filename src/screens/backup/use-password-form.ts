import { useSession } from '../../auth/session';
import { useErrorDescriber } from '../../bootstrap/use-error-handler';
import { TimeoutError } from '../../core/timeout';
import { useForm } from '../../ui/use-form';

/** A form that signs the current user in again, then calls `onVerified`. */
export function usePasswordForm(onVerified: () => Promise<void> | void) {
  const { user, signIn } = useSession();
  const describeError = useErrorDescriber();

  return useForm({
    initialValues: { password: '' },
    validate: ({ password }) => (password === '' ? { password: 'Enter your password' } : {}),
    async onSubmit({ password }, { setFieldError }) {
      try {
        await signIn({ email: user?.email ?? '', password });
      } catch (error) {
        const message =
          error instanceof TimeoutError
            ? 'This is taking too long. Try again.'
            : describeError(error, 'Could not check the password');
        return setFieldError('password', message);
      }
      await onVerified();
    },
  });
}
