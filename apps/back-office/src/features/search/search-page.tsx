import { Search, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../data/use-query';
import { useRetainedState } from '../../data/use-retained-state';
import { CaseTable } from '../../ui/case-table';
import { EmptyState } from '../../ui/empty-state';
import { Page } from '../../ui/page';
import { PagedList } from '../../ui/paged-list';
import { SearchForm, type SearchCriteria } from './search-form';

interface SubmittedSearch {
  /** Differs for each submission, so that repeating a search reads again. */
  id: string;
  criteria: SearchCriteria;
  cursors: string[];
}

export function SearchPage(): ReactNode {
  const { t } = useTranslation();
  // The criteria are personal data, so they stay in memory instead of in the URL.
  const [search, setSearch] = useRetainedState<SubmittedSearch | null>('search', null);
  return (
    <Page title={t('navigation.search')} description={t('search.description')}>
      <SearchForm
        initialCriteria={search?.criteria ?? {}}
        onSearch={(criteria) => setSearch({ id: crypto.randomUUID(), criteria, cursors: [] })}
      />
      {search ? (
        <SearchResults key={search.id} search={search} onChange={setSearch} />
      ) : (
        <EmptyState icon={Search} title={t('search.start')} hint={t('search.hint')} />
      )}
    </Page>
  );
}

interface SearchResultsProps {
  search: SubmittedSearch;
  onChange: (search: SubmittedSearch) => void;
}

function SearchResults({ search, onChange }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const query = useQuery('POST /review/search', {
    body: { ...search.criteria, cursor: search.cursors.at(-1) },
  });
  return (
    <PagedList
      query={query}
      cursors={search.cursors}
      onCursorsChange={(cursors) => onChange({ ...search, cursors })}
      emptyState={<EmptyState icon={SearchX} title={t('search.empty')} hint={t('search.hint')} />}
    >
      {(cases) => <CaseTable label={t('search.results')} cases={cases} />}
    </PagedList>
  );
}
