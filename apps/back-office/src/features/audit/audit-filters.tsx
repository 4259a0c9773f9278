import { Button, Group, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { tidyFolio } from '@voter/rules';
import { X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import { useMutation } from '../../data/use-mutation';
import { useQuery } from '../../data/use-query';
import { FailureBand } from '../../ui/failure-band';
import { OptionalSelect, buildNamedOptions } from '../../ui/option-select';

const filterNames = ['requestId', 'actorId'] as const;
export type AuditFilter = Partial<Record<(typeof filterNames)[number], string>>;

export function AuditFilters({ filter }: { filter: AuditFilter }): ReactNode {
  const { t } = useTranslation();
  const [, setSearchParams] = useSearchParams();
  const staff = useQuery('GET /review/staff').data ?? [];
  const mutation = useMutation();
  const form = useForm({ initialValues: { folio: '' } });

  function setFilter(name: keyof AuditFilter, id: string | undefined): void {
    if (name === 'requestId' && !id) form.reset();
    setSearchParams((params) => {
      if (id) params.set(name, id);
      else params.delete(name);
      return params;
    });
  }

  async function filterByFolio(values: typeof form.values): Promise<void> {
    const folio = tidyFolio(values.folio);
    if (!folio) {
      setFilter('requestId', undefined);
      return;
    }
    const result = await mutation.send('POST /review/search', { body: { text: folio } });
    if (!result.ok) return;
    const match = result.value.items.find((item) => item.folio === folio);
    if (match) setFilter('requestId', match.id);
    else form.setFieldError('folio', t('audit.unknownFolio'));
  }

  return (
    <>
      <form role="search" onSubmit={form.onSubmit(filterByFolio)}>
        <Group align="end" gap="xs">
          <OptionalSelect
            label={t('audit.staffMember')}
            emptyLabel={t('common.any')}
            w={280}
            mr="md"
            {...buildNamedOptions(staff)}
            value={filter.actorId}
            onChange={(id) => setFilter('actorId', id)}
          />
          <TextInput
            label={t('common.folio')}
            autoComplete="off"
            inputWrapperOrder={['label', 'error', 'input']}
            {...form.getInputProps('folio')}
          />
          <Button type="submit" variant="default" mr="auto" loading={mutation.isPending}>
            {t('audit.filter')}
          </Button>
          {filterNames
            .filter((name) => filter[name])
            .map((name) => (
              <Button
                key={name}
                variant="subtle"
                leftSection={<X size={16} />}
                onClick={() => setFilter(name, undefined)}
              >
                {t(`audit.clear.${name}`)}
              </Button>
            ))}
        </Group>
      </form>
      <FailureBand failure={mutation.failure} />
    </>
  );
}
