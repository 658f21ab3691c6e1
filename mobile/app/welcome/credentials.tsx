import type { ReactElement } from 'react';
import { CredentialsForm } from '@/components/welcome/credentials-form';

export const SignInScreen = (): ReactElement => <CredentialsForm way="signIn" />;
export const SignUpScreen = (): ReactElement => <CredentialsForm way="signUp" />;
