import type { Election } from '@voter/contract';
import { formatCalendarDate } from '@voter/rules';
import type { ReactNode } from 'react';
import { useLanguage } from '../../locales/use-language';
import { Drawing } from '../../ui/drawings/drawing';
import { Band } from '../../ui/frames';
import { MediaRow } from '../../ui/layout';
import { Text } from '../../ui/text';

/** Names the election and who runs it, so that the person knows whom they give their data to. */
export function ElectionBanner({ election }: { election: Election }): ReactNode {
  const locale = useLanguage();
  return (
    <Band>
      <MediaRow media={<Drawing name="ballotBox" width={96} />}>
        <Text variant="label">{election.name}</Text>
        <Text variant="hint">{formatCalendarDate(election.electionDate, locale)}</Text>
        <Text variant="hint">{election.authority.name}</Text>
      </MediaRow>
    </Band>
  );
}
