import { Button, QRCode, SimpleGrid, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ResponseOf } from '@voter/contract';
import {
  MIN_PASSWORD_LENGTH,
  checkPassword,
  isOneTimeCode,
  tidyCode,
  tidyPassword,
} from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { startSession } from '../../data/session-store';
import { useMutation } from '../../data/use-mutation';
import { FailureBand } from '../../ui/failure-band';
import { Section } from '../../ui/page';
import { CodeField, PasswordField } from './credential-inputs';

interface InvitationFormProps {
  token: string;
  invitation: ResponseOf<'POST /staff/invitation/open'>;
}

export function InvitationForm({ token, invitation }: InvitationFormProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const mutation = useMutation();
  const form = useForm({
    initialValues: { password: '', code: '' },
    validate: {
      password: (password) => {
        const error = checkPassword(tidyPassword(password));
        if (error?.code === 'too_long') return t('errors.too_long');
        return error && t('invitation.passwordTooShort', { length: MIN_PASSWORD_LENGTH });
      },
      code: (code) => (isOneTimeCode(tidyCode(code)) ? null : t('signIn.codeFormat')),
    },
  });

  async function acceptInvitation(credentials: typeof form.values): Promise<void> {
    const result = await mutation.send('POST /staff/invitation/accept', {
      body: { token, ...credentials },
      retry: false,
    });
    if (result.ok) {
      startSession(result.value);
      await navigate('/', { replace: true });
    } else if (result.failure.errors.some(({ path }) => path === 'code')) {
      form.setFieldError('code', t('invitation.wrongCode'));
    }
  }

  return (
    <form noValidate onSubmit={form.onSubmit(acceptInvitation)}>
      <Text size="lg" mb="lg">
        {t('invitation.greeting', { name: invitation.name, email: invitation.email })}
      </Text>
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing={48}>
        <Section title={t('invitation.scanTitle')} description={t('invitation.scanHint')}>
          <QRCode
            value={invitation.authenticatorUri}
            size={200}
            bg="white"

            aria-label={t('invitation.qrCode')}
          />
          <Text c="dimmed">{t('invitation.manualKey')}</Text>
          <Text component="code" ff="monospace" fw={700}>
            {invitation.authenticatorSecret.replace(/.{4}(?=.)/g, '$& ')}
          </Text>
        </Section>
        <Section title={t('invitation.credentialsTitle')}>
          {/* Tells a password manager which account the new password is for. */}
          <input hidden readOnly autoComplete="username" value={invitation.email} />
          <PasswordField
            description={t('invitation.passwordHint', { length: MIN_PASSWORD_LENGTH })}
            autoComplete="new-password"
            {...form.getInputProps('password')}
          />
          <CodeField {...form.getInputProps('code')} />
          {mutation.failure?.code !== 'invalid' && <FailureBand failure={mutation.failure} />}
          <Button type="submit" size="md" mt="xs" loading={mutation.isPending}>
            {t('invitation.submit')}
          </Button>
        </Section>
      </SimpleGrid>
    </form>
  );
}
