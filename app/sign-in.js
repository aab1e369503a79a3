import { Redirect } from 'expo-router';
import { useState } from 'react';
import { CodeForm } from '../src/components/signIn/CodeForm.js';
import { EmailForm } from '../src/components/signIn/EmailForm.js';
import { useServices } from '../src/hooks/useServices.js';

export default function SignInScreen() {
  const { signIn, user } = useServices();
  const [email, setEmail] = useState(user?.email ?? '');
  const [sentEmail, setSentEmail] = useState(null);
  // A deep link must not skip the disclaimer.
  const [canSignIn] = useState(Boolean(user) || signIn.store.getState().isDisclaimerAcknowledged);

  if (!canSignIn) return <Redirect href="/welcome" />;
  if (sentEmail) return <CodeForm email={sentEmail} onBack={() => setSentEmail(null)} />;
  return <EmailForm email={email} onChangeEmail={setEmail} onCodeSent={setSentEmail} />;
}
