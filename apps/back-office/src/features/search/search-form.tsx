import { Button, Group, SimpleGrid, TextInput } from '@mantine/core';
import type { BodyOf } from '@voter/contract';
import { MAX_TEXT_LENGTH, modalities, statuses, wording } from '@voter/rules';
import { Search } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useElections } from '../../data/queries';
import { formatCountry, listCountriesByName } from '../../locales/format';
import { useLocale } from '../../locales/use-locale';
import { OptionalSelect, buildNamedOptions } from '../../ui/option-select';

export type SearchCriteria = Omit<BodyOf<'POST /review/search'>, 'cursor'>;

interface SearchFormProps {
  initialCriteria: SearchCriteria;
  onSearch: (criteria: SearchCriteria) => void;
}

export function SearchForm({ initialCriteria, onSearch }: SearchFormProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const elections = useElections().data ?? [];
  const [criteria, setCriteria] = useState(initialCriteria);

  function applyFilter(filter: SearchCriteria): void {
    setCriteria({ ...criteria, ...filter });
    onSearch({ ...criteria, ...filter });
  }

  return (
    <form
      role="search"
      onSubmit={(event) => {
        event.preventDefault();
        onSearch(criteria);
      }}
    >
      <Group align="end" gap="xs">
        <TextInput
          label={t('search.text')}
          flex={1}
          size="md"
          autoFocus
          autoComplete="off"
          spellCheck={false}
          maxLength={2 * MAX_TEXT_LENGTH}
          leftSection={<Search size={18} />}
          value={criteria.text ?? ''}
          onChange={(event) => setCriteria({ ...criteria, text: event.currentTarget.value })}
        />
        <Button type="submit" size="md">
          {t('search.submit')}
        </Button>
      </Group>
      <SimpleGrid cols={{ base: 2, md: 4 }} spacing="xs" mt="xs">
        <OptionalSelect
          label={t('common.status')}
          emptyLabel={t('common.any')}
          options={statuses.filter((status) => status !== 'draft')}
          describeOption={(status) => wording[locale].statuses[status]}
          value={criteria.status}
          onChange={(status) => applyFilter({ status })}
        />
        <OptionalSelect
          label={t('common.modality')}
          emptyLabel={t('common.any')}
          options={modalities}
          describeOption={(modality) => wording[locale].modalities[modality]}
          value={criteria.modality}
          onChange={(modality) => applyFilter({ modality })}
        />
        <OptionalSelect
          label={t('common.country')}
          emptyLabel={t('common.any')}
          options={listCountriesByName(locale)}
          describeOption={(country) => formatCountry(country, locale)}
          value={criteria.country}
          onChange={(country) => applyFilter({ country })}
        />
        <OptionalSelect
          label={t('common.election')}
          emptyLabel={t('common.any')}
          {...buildNamedOptions(elections)}
          value={criteria.electionId}
          onChange={(electionId) => applyFilter({ electionId })}
        />
      </SimpleGrid>
    </form>
  );
}
