import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data';
import { Band } from '../../ui/frames';
import { Text } from '../../ui/text';

export function RelativesHint(): ReactNode {
  const { t } = useTranslation('home');
  const email = useAccount().data?.email;
  return (
    <Band>
      <Text variant="label" headingLevel={2}>
        {t('relatives.title')}
      </Text>
      <Text variant="hint">{t('relatives.message')}</Text>
      {email ? (
        <>
          <Text variant="hint">{t('relatives.tag')}</Text>
          <Text variant="caption" selectable>
            {email.replace(/(\+[^@]*)?@/, '+maria@')}
          </Text>
        </>
      ) : null}
    </Band>
  );
}
