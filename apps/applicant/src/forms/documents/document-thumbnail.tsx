import { describeTarget, isJustification, type DocumentKind, type Modality } from '@voter/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../locales/use-language';
import { Drawing } from '../../ui/drawings/drawing';
import type { DrawingName } from '../../ui/drawings/drawing-paths';
import { Icon } from '../../ui/icon';
import { ModalPage } from '../../ui/modal-page';
import { Photo } from '../../ui/photo';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';

const THUMBNAIL_WIDTH = 116;
const ASPECT_RATIO = 4 / 3;

const drawings: Record<DocumentKind, DrawingName> = {
  card_front: 'cardFront',
  card_back: 'cardBack',
  address_proof: 'bill',
  stay_proof: 'permit',
  signature: 'signature',
};

interface DocumentThumbnailProps {
  kind: DocumentKind;
  modality: Modality;
  uri: string | null;
  isPdf: boolean;
}

/** Shows the photo, which a tap enlarges; a PDF mark; or a drawing of what belongs in the slot. */
export function DocumentThumbnail({
  kind,
  modality,
  uri,
  isPdf,
}: DocumentThumbnailProps): ReactNode {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const label = describeTarget(kind, modality, useLanguage());
  const [isEnlarged, setIsEnlarged] = useState(false);

  if (isPdf) {
    return (
      <View style={styles.placeholder}>
        <Icon name="file" color="accent" size={36} />
        <Text variant="mastheadAction">PDF</Text>
      </View>
    );
  }
  if (!uri) {
    return (
      <View style={styles.placeholder}>
        <Drawing
          name={isJustification(kind, modality) ? 'certificate' : drawings[kind]}
          width={100}
        />
      </View>
    );
  }
  return (
    <>
      <Tappable
        aria-label={`${t('view')}: ${label}`}
        onPress={() => setIsEnlarged(true)}
        style={styles.photo}
        pressedStyle={styles.pressed}
      >
        <Photo uri={uri} aspectRatio={ASPECT_RATIO} />
      </Tappable>
      {isEnlarged && (
        <ModalPage title={label} onClose={() => setIsEnlarged(false)}>
          <Photo uri={uri} label={label} />
        </ModalPage>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  placeholder: {
    width: THUMBNAIL_WIDTH,
    aspectRatio: ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  photo: { width: THUMBNAIL_WIDTH },
  pressed: { opacity: 0.8 },
}));
