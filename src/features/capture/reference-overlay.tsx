import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { outlineFile } from '@/library/outlines';
import type { Picture } from '@/library/pictures';
import { useLibrary } from '@/parts/library-context';
import { PhotoView, useFileUri } from '@/parts/photo-view';

interface Props {
  picture: Picture;
  edges: boolean;
  /** From 0 to 100. */
  opacity: SharedValue<number>;
}

function Outline({ picture }: { picture: Picture }): ReactNode {
  const library = useLibrary();
  const { data } = useQuery({
    queryKey: ['outline', picture.photo.id, picture.crop],
    queryFn: () => outlineFile(library, picture),
    structuralSharing: false,
  });
  return (
    <Image
      accessibilityLabel="Outline of the reference"
      source={useFileUri(data)}
      cachePolicy="memory"
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}

export function ReferenceOverlay({ picture, edges, opacity }: Props): ReactNode {
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() / 100 }));
  return (
    <Animated.View testID="overlay" style={[StyleSheet.absoluteFill, fade]}>
      {edges ? (
        <Outline picture={picture} />
      ) : (
        <PhotoView picture={picture} size="preview" fit="contain" style={styles.ghost} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ghost: { flex: 1, borderRadius: 0, backgroundColor: 'transparent' },
});
