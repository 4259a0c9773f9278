import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftValue } from '../../../data';
import type { Navigation } from '../../../navigation/routes';
import type { WizardRoute } from '../../../navigation/wizard-routes';
import { Button } from '../../../ui/button';
import { Section } from '../../../ui/section';

interface ReviewSectionProps extends PropsWithChildren {
  title: string;
  route: WizardRoute;
}

export function ReviewSection({ title, route, children }: ReviewSectionProps): ReactNode {
  const { t } = useTranslation('newRequest');
  const navigation = useNavigation<Navigation>();
  const isFrozen = useDraftValue((draft) => draft?.isSubmissionPending);
  const changeButton = (
    <Button
      variant="link"
      label={t('review.change')}
      subject={title}
      isDisabled={isFrozen}
      onPress={() => navigation.push(route, { from: 'review' })}
    />
  );
  return (
    <Section title={title} action={changeButton}>
      {children}
    </Section>
  );
}
