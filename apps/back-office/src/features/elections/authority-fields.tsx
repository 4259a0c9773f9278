import { Button, SimpleGrid, TextInput, Textarea } from '@mantine/core';
import { MAX_AUTHORITY_PHONES } from '@voter/contract';
import { locales } from '@voter/rules';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCountry, listCountriesByName } from '../../locales/format';
import { useLocale } from '../../locales/use-locale';
import { OptionalSelect } from '../../ui/option-select';
import { Section } from '../../ui/page';
import type { FieldsProps } from './general-fields';

export function AuthorityFields({ form }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { phones } = form.values.authority;
  const countries = listCountriesByName(locale);
  return (
    <Section title={t('elections.sections.authority')} description={t('elections.hints.authority')}>
      <SimpleGrid cols={{ base: 1, md: 3 }}>
        <TextInput
          label={t('elections.fields.authorityName')}
          {...form.getInputProps('authority.name')}
        />
        <TextInput
          label={t('elections.fields.requirementsLink')}
          inputMode="url"
          {...form.getInputProps('authority.links.requirements')}
        />
        <TextInput
          label={t('elections.fields.cardStatusLink')}
          inputMode="url"
          {...form.getInputProps('authority.links.cardStatus')}
        />
      </SimpleGrid>
      {phones.map((phone, index) => (
        <SimpleGrid
          key={index}
          cols={{ base: 1, md: 3 }}
          role="group"
          aria-label={t('elections.phoneLine', { number: index + 1 })}
        >
          <TextInput
            label={t('elections.fields.phoneNumber')}
            inputMode="tel"
            {...form.getInputProps(`authority.phones.${index}.number`)}
          />
          <OptionalSelect
            label={t('elections.fields.phoneCountry')}
            emptyLabel={t('elections.anyOtherCountry')}
            options={countries}
            describeOption={(country) => formatCountry(country, locale)}
            value={phone.country ?? undefined}
            onChange={(country) =>
              form.replaceListItem('authority.phones', index, {
                ...phone,
                country: country ?? null,
              })
            }
          />
          {phones.length > 1 && (
            <Button
              variant="subtle"
              mt="auto"
              mr="auto"
              onClick={() => form.removeListItem('authority.phones', index)}
            >
              {t('elections.removePhone')}
            </Button>
          )}
        </SimpleGrid>
      ))}
      <Button
        variant="subtle"
        size="compact-sm"
        mr="auto"
        leftSection={<Plus size={16} />}
        disabled={phones.length >= MAX_AUTHORITY_PHONES}
        onClick={() => form.insertListItem('authority.phones', { country: null, number: '' })}
      >
        {t('elections.addPhone')}
      </Button>
    </Section>
  );
}

export function PrivacyFields({ form }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('elections.sections.privacy')} description={t('elections.hints.privacy')}>
      <SimpleGrid cols={{ base: 1, md: 2 }} verticalSpacing="xs">
        <TextInput
          label={t('elections.fields.privacyVersion')}
          {...form.getInputProps('privacyNotice.version')}
        />
        <TextInput
          label={t('elections.fields.privacyLink')}
          inputMode="url"
          {...form.getInputProps('privacyNotice.url')}
        />
        {locales.map((locale) => (
          <Textarea
            key={locale}
            label={t(`elections.fields.privacySummary.${locale}`)}
            lang={locale}
            rows={6}
            {...form.getInputProps(`privacyNotice.summary.${locale}`)}
          />
        ))}
      </SimpleGrid>
    </Section>
  );
}
