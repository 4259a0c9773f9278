import { lightPalette } from '@voter/palette';
import { useEffect, useState, type ReactNode } from 'react';
import { Image } from 'react-native';
import { createStyles } from './theme';

const DEFAULT_ASPECT_RATIO = 4 / 3;

interface PhotoProps {
  uri: string;
  /** Omit it for a decorative photo. */
  label?: string;
  /** By default, the photo's own. */
  aspectRatio?: number;
}

/** Fills its parent's width. It lies on white, since a signature's background may be transparent. */
export function Photo({ uri, label, aspectRatio }: PhotoProps): ReactNode {
  const styles = useStyles();
  const [naturalRatio, setNaturalRatio] = useState(DEFAULT_ASPECT_RATIO);
  useEffect(() => {
    if (!aspectRatio) Image.getSize(uri, (width, height) => setNaturalRatio(width / height));
  }, [uri, aspectRatio]);
  return (
    <Image
      source={{ uri }}
      accessible={Boolean(label)}
      aria-label={label}
      resizeMode="contain"
      style={[styles.photo, { aspectRatio: aspectRatio ?? naturalRatio }]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  photo: {
    width: '100%',
    backgroundColor: lightPalette.background,
    borderColor: colors.divider,
    borderWidth: 1,
  },
}));
