import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { useSession } from '../../auth/session';
import { parseReturnPath } from '../../auth/sign-in-route';
import { goBack } from '../../navigation/go-back';
import { SIZE, SPACING } from '../../theme/tokens';
import { BrandMark } from '../../ui/BrandMark';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormScreen } from '../../ui/FormScreen';
import { Column } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { PasswordField } from '../../ui/PasswordField';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useSignInForm, type SignInMode } from './use-sign-in-form';

const COPY: Record<SignInMode, { heading: string; message: string; submitLabel: string }> = {
  signIn: {
    heading: 'Welcome',
    message: 'Sign in to write and read your tennis journal.',
    submitLabel: 'Sign in',
  },
  createAccount: {
    heading: 'Start your journal',
    message: 'Your notes stay on this phone until you back them up.',
    submitLabel: 'Create account',
  },
  resetPassword: {
    heading: 'Reset your password',
    message: 'We will send you a link to choose a new one.',
    submitLabel: 'Send reset link',
  },
};

export function SignInScreen() {
  const { next } = useLocalSearchParams();
  const isSignedIn = useSession().user !== undefined;
  const { form, mode, changeMode, result } = useSignInForm();
  const { heading, message, submitLabel } = COPY[mode];
  const hasPassword = mode !== 'resetPassword';

  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) router.dismissTo(parseReturnPath(next));
    }, [isSignedIn, next]),
  );

  return (
    <FormScreen title="Courtjot" onBack={goBack}>
      <Column gap="md" justify="center" style={styles.block}>
        <Column gap="xs" align="center">
          <BrandMark />
          <Text role="heading" variant="display" align="center">
            {heading}
          </Text>
          <Text color="muted" align="center">
            {message}
          </Text>
        </Column>
        <Card gap="md">
          <TextField
            label="Email"
            inputMode="email"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            returnKeyType={hasPassword ? 'next' : 'send'}
            onSubmitEditing={hasPassword ? () => form.focusField('password') : form.submit}
            {...form.bindText('email')}
          />
          {hasPassword && (
            <PasswordField
              autoComplete={mode === 'signIn' ? 'current-password' : 'new-password'}
              hint={mode === 'signIn' ? undefined : 'At least 6 characters'}
              onSubmitEditing={form.submit}
              {...form.bindText('password')}
            />
          )}
          {result && <Notice status={result.status} message={result.message} />}
          <Button
            label={result?.isTimeout ? 'Retry' : submitLabel}
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        </Card>
        {mode === 'signIn' ? (
          <Column gap="xxs">
            <Button
              variant="secondary"
              label="Create account"
              onPress={() => changeMode('createAccount')}
            />
            <Button
              variant="plain"
              label="Forgot password?"
              onPress={() => changeMode('resetPassword')}
            />
          </Column>
        ) : (
          <Button variant="plain" label="Return to sign-in" onPress={() => changeMode('signIn')} />
        )}
      </Column>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  block: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZE.dialogWidth,
    alignSelf: 'center',
    paddingBottom: SPACING.xxl,
  },
});
