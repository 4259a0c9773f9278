import {
  PasswordInput,
  TextInput,
  type PasswordInputProps,
  type TextInputProps,
} from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function PasswordField(props: PasswordInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PasswordInput
      label={t('signIn.password')}
      size="md"
      visibilityToggleFocusable
      visibilityToggleButtonProps={{ 'aria-label': t('signIn.reveal') }}
      {...props}
    />
  );
}

export function CodeField(props: TextInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextInput
      label={t('signIn.code')}
      description={t('signIn.codeHint')}
      size="md"
      inputMode="numeric"
      autoComplete="one-time-code"
      styles={{
        input: {
          width: '10rem',
          font: '1.125rem var(--mantine-font-family-monospace)',
          letterSpacing: '0.2em',
        },
      }}
      {...props}
    />
  );
}
