import { Button, Group, Stack, Text } from '@mantine/core';
import { useForm, type FormErrors } from '@mantine/form';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useBeforeUnload, useBlocker, useNavigate } from 'react-router';
import { useMutation } from '../../data/use-mutation';
import { Dialog } from '../../ui/dialog';
import { FailureBand } from '../../ui/failure-band';
import { notifySuccess } from '../../ui/notify';
import { AuthorityFields, PrivacyFields } from './authority-fields';
import { DeadlineFields } from './deadline-fields';
import { findFormErrors, toDefinition, type ElectionValues } from './election-values';
import { GeneralFields } from './general-fields';

interface ElectionFormProps {
  /** Absent for a new election. */
  electionId?: string;
  initialValues: ElectionValues;
}

export function ElectionForm({ electionId, initialValues }: ElectionFormProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const mutation = useMutation();
  const [id] = useState(() => electionId ?? crypto.randomUUID());
  const form = useForm<ElectionValues>({
    initialValues,
    validate: (values) =>
      Object.fromEntries(
        findFormErrors(values).map(({ path, code }) => [path, t(`errors.${code}`)]),
      ),
  });
  const blocker = useBlocker(() => form.isDirty());
  useBeforeUnload((event) => {
    if (form.isDirty()) event.preventDefault();
  });

  async function saveElection(values: ElectionValues): Promise<void> {
    const result = await mutation.send('PUT /admin/elections/:id', {
      params: { id },
      body: toDefinition(values),
    });
    if (!result.ok) {
      for (const { path } of result.failure.errors) form.setFieldError(path, t('errors.invalid'));
      return;
    }
    form.resetDirty(values);
    notifySuccess(t('elections.saved', { name: result.value.name }));
    await navigate('/elections');
  }

  function focusFirstError(errors: FormErrors): void {
    const [path] = Object.keys(errors);
    if (path) form.getInputNode(path)?.focus();
  }

  return (
    <>
      <form noValidate onSubmit={form.onSubmit(saveElection, focusFirstError)}>
        <Stack gap="xl">
          <GeneralFields form={form} />
          <DeadlineFields form={form} />
          <AuthorityFields form={form} />
          <PrivacyFields form={form} />
          <FailureBand failure={mutation.failure} />
          <Group gap="xs">
            <Button type="submit" size="md" loading={mutation.isPending}>
              {t('elections.save')}
            </Button>
            <Button component={Link} to="/elections" variant="default" size="md">
              {t('common.back')}
            </Button>
          </Group>
        </Stack>
      </form>
      {blocker.state === 'blocked' && (
        <Dialog
          title={t('elections.unsavedTitle')}
          confirmLabel={t('elections.discard')}
          isDestructive
          onConfirm={() => blocker.proceed()}
          onClose={() => blocker.reset()}
        >
          <Text>{t('elections.unsavedHint')}</Text>
        </Dialog>
      )}
    </>
  );
}
