import { Checkbox, Divider, Input, SimpleGrid, Text, TextInput } from '@mantine/core';
import { modalities, wording, type Modality } from '@voter/rules';
import { Fragment, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../locales/use-locale';
import { Section } from '../../ui/page';
import { moveRegistrationBound } from './election-values';
import type { FieldsProps } from './general-fields';

const bounds = [
  { bound: 'opensAt', field: 'registrationOpensAt' },
  { bound: 'closesAt', field: 'registrationClosesAt' },
] as const;

const columns = { base: 1, md: 3 };

// Without a maximum, the browser's year box takes six digits.
const timeInputProps = { type: 'datetime-local', max: '9999-12-31T23:59' };

export function DeadlineFields({ form }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  // A half-typed time may equal another window's by chance, and must not take that window along.
  const valuesAtFocus = useRef(form.values);
  return (
    <Section
      title={t('elections.sections.deadlines')}
      description={t('elections.hints.deadlines', { timeZone: form.values.timeZone })}
    >
      <SimpleGrid cols={columns}>
        <Text fw={700} my="auto">
          {t('elections.registration')}
        </Text>
        {bounds.map(({ bound, field }) => (
          <TextInput
            key={field}
            {...timeInputProps}
            label={t(`elections.fields.${field}`)}
            {...form.getInputProps(field)}
            onFocus={() => {
              valuesAtFocus.current = form.values;
            }}
            onChange={(event) =>
              form.setValues(
                moveRegistrationBound(valuesAtFocus.current, bound, event.currentTarget.value),
              )
            }
          />
        ))}
      </SimpleGrid>
      {modalities.map((modality) => (
        <Fragment key={modality}>
          <Divider color="var(--divider)" />
          <WindowFields form={form} modality={modality} />
        </Fragment>
      ))}
      {form.errors.modalities && (
        <Input.Error role="alert">{t('elections.noModality')}</Input.Error>
      )}
      <Divider color="var(--divider)" />
      <SimpleGrid cols={columns}>
        <Text fw={700} my="auto">
          {t('elections.cancellation')}
        </Text>
        <TextInput
          {...timeInputProps}
          label={t('elections.fields.cancelClosesAt')}
          {...form.getInputProps('cancelClosesAt')}
        />
      </SimpleGrid>
    </Section>
  );
}

function WindowFields({ form, modality }: FieldsProps & { modality: Modality }): ReactNode {
  const { t } = useTranslation();
  const name = wording[useLocale()].modalities[modality];
  const offered = form.values.modalities;
  const isOffered = offered.includes(modality);

  function toggleModality(): void {
    form.setFieldValue(
      'modalities',
      modalities.filter((other) => (other === modality ? !isOffered : offered.includes(other))),
    );
  }

  return (
    <SimpleGrid cols={columns} role="group" aria-label={name}>
      <Checkbox
        label={name}
        my="auto"
        fw={600}
        data-path="modalities"
        checked={isOffered}
        onChange={toggleModality}
      />
      {bounds.map(({ bound }) => (
        <TextInput
          key={bound}
          {...timeInputProps}
          label={t(`elections.fields.${bound}`)}
          disabled={!isOffered}
          {...form.getInputProps(`windows.${modality}.${bound}`)}
        />
      ))}
    </SimpleGrid>
  );
}
