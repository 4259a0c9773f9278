import { Button, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { checkEmail, isOneTimeCode, tidyCode, tidyEmail } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { startSession } from '../../data/session-store';
import { useMutation } from '../../data/use-mutation';
import { Band } from '../../ui/band';
import { FailureBand } from '../../ui/failure-band';
import { CodeField, PasswordField } from './credential-inputs';
import { EntryLayout } from './entry-layout';

/** `lockedEmail` is the address of the person whose session ended, if any. */
export function SignInPage({ lockedEmail }: { lockedEmail?: string }): ReactNode {
  const { t } = useTranslation();
  const mutation = useMutation();
  const form = useForm({
    initialValues: { email: lockedEmail ?? '', password: '', code: '' },
    validate: {
      email: (email) => checkEmail(tidyEmail(email)) && t('errors.email'),
      password: (password) => (password ? null : t('errors.required')),
      code: (code) => (isOneTimeCode(tidyCode(code)) ? null : t('signIn.codeFormat')),
    },
  });

  async function signIn(body: typeof form.values): Promise<void> {
    // A code works once, so a retry would be refused and counted as a failed attempt.
    const result = await mutation.send('POST /staff/session', { body, retry: false });
    if (result.ok) startSession(result.value);
    else form.setFieldValue('code', '');
  }

  return (
    <EntryLayout title={t('signIn.title')} width={440}>
      {lockedEmail && (
        <Band tone="info" role="status" title={t('signIn.locked')}>
          {t('signIn.lockedHint')}
        </Band>
      )}
      <form noValidate onSubmit={form.onSubmit(signIn)}>
        <Stack>
          <TextInput
            label={t('common.email')}
            size="md"
            inputMode="email"
            autoComplete="username"
            autoFocus={!lockedEmail}
            {...form.getInputProps('email')}
          />
          <PasswordField
            autoComplete="current-password"
            autoFocus={Boolean(lockedEmail)}
            {...form.getInputProps('password')}
          />
          <CodeField {...form.getInputProps('code')} />
          {mutation.failure?.code === 'unauthenticated' ? (
            <Band tone="danger" role="alert" title={t('signIn.refused')}>
              {t('signIn.refusedHint')}
            </Band>
          ) : (
            <FailureBand failure={mutation.failure} />
          )}
          <Button type="submit" size="md" loading={mutation.isPending}>
            {t('signIn.submit')}
          </Button>
        </Stack>
      </form>
      <Text c="dimmed">{t('signIn.help')}</Text>
    </EntryLayout>
  );
}
