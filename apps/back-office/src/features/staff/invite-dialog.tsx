import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { BodyOf } from '@voter/contract';
import { MAX_TEXT_LENGTH, checkEmail, checkText, locales, tidyEmail, tidyText } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMutation } from '../../data/use-mutation';
import { useLocale } from '../../locales/use-locale';
import { Dialog } from '../../ui/dialog';
import { notifySuccess } from '../../ui/notify';
import { OptionSelect } from '../../ui/option-select';
import { RoleInput } from './role-input';

export function InviteDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const mutation = useMutation();
  const form = useForm<BodyOf<'POST /admin/staff'>>({
    initialValues: { name: '', email: '', role: 'reviewer', locale: useLocale() },
    validate: {
      name: (name) => checkText(tidyText(name)) && t('errors.required'),
      email: (email) => checkEmail(tidyEmail(email)) && t('errors.email'),
    },
  });

  async function sendInvitation(): Promise<void> {
    if (form.validate().hasErrors) return;
    const result = await mutation.send('POST /admin/staff', { body: form.values });
    if (!result.ok) return;
    notifySuccess(t('staff.invited', { email: result.value.email }));
    onClose();
  }

  return (
    <Dialog
      title={t('staff.invite')}
      confirmLabel={t('staff.sendInvitation')}
      mutation={mutation}
      onConfirm={() => void sendInvitation()}
      onClose={onClose}
    >
      <TextInput
        label={t('common.name')}
        autoComplete="off"
        maxLength={MAX_TEXT_LENGTH}
        {...form.getInputProps('name')}
      />
      <TextInput
        label={t('common.email')}
        autoComplete="off"
        inputMode="email"
        {...form.getInputProps('email')}
      />
      <RoleInput value={form.values.role} onChange={(role) => form.setFieldValue('role', role)} />
      <OptionSelect
        label={t('staff.invitationLanguage')}
        options={locales}
        describeOption={(locale) => t(`common.languages.${locale}`)}
        value={form.values.locale}
        onChange={(locale) => form.setFieldValue('locale', locale)}
      />
    </Dialog>
  );
}
