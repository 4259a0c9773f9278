import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../data';
import { Button } from '../ui/button';
import { CertificateFrame } from '../ui/frames';
import { InlineMessage } from '../ui/inline-message';
import { Text } from '../ui/text';

export function FolioCertificate({ folio }: { folio: string }): ReactNode {
  const { t } = useTranslation();
  const { copyText } = useDevice();
  const [wasCopied, setWasCopied] = useState<boolean | null>(null);
  return (
    <CertificateFrame>
      <Text variant="caption" color="mutedText">
        {t('folio.label')}
      </Text>
      <Text variant="folio" selectable isCentered>
        {folio}
      </Text>
      <View>
        <Button
          variant="link"
          icon="copy"
          label={t('folio.copy')}
          onPress={async () => setWasCopied(await copyText(folio))}
        />
      </View>
      {wasCopied === true && <InlineMessage tone="success" text={t('folio.copied')} />}
      {wasCopied === false && <InlineMessage tone="warning" text={t('folio.copyFailed')} />}
    </CertificateFrame>
  );
}
