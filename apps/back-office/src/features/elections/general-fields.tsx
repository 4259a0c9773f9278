import { NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/page';
import type { ElectionValues } from './election-values';

export interface FieldsProps {
  form: UseFormReturnType<ElectionValues>;
}

const timeZones = Intl.supportedValuesOf('timeZone');

export function GeneralFields({ form }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('elections.sections.general')}>
      <SimpleGrid cols={{ base: 1, md: 3 }} verticalSpacing="xs">
        <TextInput label={t('elections.fields.name')} {...form.getInputProps('name')} />
        <TextInput
          type="date"
          label={t('elections.fields.electionDate')}
          {...form.getInputProps('electionDate')}
        />
        <NativeSelect
          label={t('elections.fields.timeZone')}
          // The browser lists canonical names only, and the election may use an alias.
          data={[...new Set([...timeZones, form.values.timeZone])]}
          {...form.getInputProps('timeZone')}
        />
        <TextInput
          label={t('elections.fields.minValidityYear')}
          description={t('elections.hints.minValidityYear')}
          inputMode="numeric"
          {...form.getInputProps('minValidityYear')}
        />
        <TextInput
          type="date"
          label={t('elections.fields.retentionDate')}
          description={t('elections.hints.retentionDate')}
          {...form.getInputProps('retentionDate')}
        />
      </SimpleGrid>
    </Section>
  );
}
