import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { cropSize } from '@/domain/crop';
import { aspectOf } from '@/domain/geometry';
import { MissingPhotoError, pictureFile, type Picture, type PictureSize } from '@/library/pictures';
import { linkTo } from '@/platform/files';
import type { LocalFile } from '@/platform/files/types';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { useLibrary } from './library-context';

export function aspectOfPicture({ photo, edit, crop }: Picture): number {
  return aspectOf(cropSize({ source: photo, edit }, crop));
}

/** An address for a file, for as long as the component shows it. */
export function useFileUri(file: LocalFile | null | undefined): string | null {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    const link = file && linkTo(file);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the link must be released with the effect
    setUri(link?.uri ?? null);
    return link?.release;
  }, [file]);
  return uri;
}

/** The picture's cached JPEG. While an edit renders, the same photo's last picture stays. */
export function usePictureUri(
  picture: Picture,
  size: PictureSize,
): { uri: string | null; error: Error | null } {
  const library = useLibrary();
  const { photo, edit, crop } = picture;
  const { data, error } = useQuery({
    queryKey: ['picture', photo.id, size, edit, crop],
    queryFn: ({ signal }) => pictureFile(library, picture, size, { signal }),
    placeholderData: (last, lastQuery) => (lastQuery?.queryKey[1] === photo.id ? last : undefined),
    structuralSharing: false,
  });
  const uri = useFileUri(data);
  return { uri: data ? uri : null, error };
}

interface Props {
  picture: Picture;
  /** What it shows, for screen readers. Leave it out where the text beside it says so. */
  label?: string;
  size?: PictureSize;
  /** `own` takes the picture's aspect; the others fit it into the size that `style` gives. */
  fit?: 'own' | 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

/** A photo with its edit, from the cache: cheap enough for every cell of a grid. */
export function PhotoView({
  picture,
  label,
  size = 'thumbnail',
  fit = 'own',
  style,
}: Props): ReactNode {
  const styles = useStyles();
  const { uri, error } = usePictureUri(picture, size);
  return (
    <View
      {...(label === undefined
        ? { 'aria-hidden': !error }
        : { accessible: true, role: 'img', 'aria-label': label })}
      style={[styles.frame, fit === 'own' && { aspectRatio: aspectOfPicture(picture) }, style]}
    >
      {error ? (
        <>
          <Icon glyph={ImageOff} colour="muted" />
          <Text variant="caption" colour="muted" centred>
            {error instanceof MissingPhotoError ? 'Missing' : 'Cannot show'}
          </Text>
        </>
      ) : (
        uri !== null && (
          <Image
            accessibilityLabel=""
            source={{ uri }}
            recyclingKey={picture.photo.id}
            cachePolicy="memory"
            contentFit={fit === 'contain' ? 'contain' : 'cover'}
            style={StyleSheet.absoluteFill}
          />
        )
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    overflow: 'hidden',
    borderRadius: radius.photo,
    backgroundColor: theme.sunken,
  },
}));
