import { signInSchema, signUpSchema } from '@shot-analysis/core';
import { useState } from 'react';
import { ForgotPasswordSheet } from '@/components/account/forgot-password-sheet';
import { Button, ErrorText, FormField, OfflineBanner, Screen, SubTabs } from '@/components/ui';
import { useZodForm } from '@/hooks/use-form';
import { authenticate } from '@/services/session';

const MODES = [
  { value: 'signin', label: 'Sign in' },
  { value: 'signup', label: 'Sign up' },
] as const;

export default function SignInScreen() {
  const [mode, setMode] = useState<(typeof MODES)[number]['value']>('signin');
  const [askingForHelp, setAskingForHelp] = useState(false);
  const isNew = mode === 'signup';
  const form = useZodForm(isNew ? signUpSchema : signInSchema, { email: '', password: '' });
  const submit = form.submit((credentials) => authenticate(mode, credentials));

  return (
    <Screen
      title="Shot Analysis"
      layout="form"
      footer={<Button label={isNew ? 'Create account' : 'Sign in'} busy={form.busy} onPress={submit} />}
    >
      <SubTabs
        options={MODES}
        value={mode}
        onChange={(chosen) => {
          setMode(chosen);
          form.clearErrors();
        }}
      />
      <OfflineBanner message="Signing in needs a connection." />
      <FormField
        control={form.control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        password
        hint={isNew ? '8 characters or more.' : undefined}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <ErrorText message={form.failure} />
      {!isNew && <Button label="Forgot password?" variant="link" compact onPress={() => setAskingForHelp(true)} />}
      {askingForHelp && <ForgotPasswordSheet onClose={() => setAskingForHelp(false)} />}
    </Screen>
  );
}
