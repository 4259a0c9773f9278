import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../ui/button';
import { CardDiagram, type DiagramField } from '../../ui/drawings/card-diagram';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

interface CardLocationHelpProps {
  field: DiagramField;
  label: string;
}

export function CardLocationHelp({ field, label }: CardLocationHelpProps): ReactNode {
  const { t } = useTranslation('fields');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Button
        variant="link"
        icon={isExpanded ? 'expand' : 'help'}
        label={t('whereIsThis')}
        subject={label}
        isExpanded={isExpanded}
        onPress={() => {
          Keyboard.dismiss();
          setIsExpanded(!isExpanded);
        }}
      />
      {isExpanded && (
        <Column gap="sm">
          <Text variant="hint" color="text">
            {t(`locations.${field}`)}
          </Text>
          <CardDiagram field={field} />
        </Column>
      )}
    </>
  );
}
