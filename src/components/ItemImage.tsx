import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Occasion } from '../api/types';
import { useIsOffline } from '../hooks/useIsOffline';
import { durationMs, radius, useStyles, type Colors } from '../theme';
import { Art } from './Art';

interface ItemImageProps {
  url: string | undefined;
  /** Used when `url` does not load, such as the cached thumbnail while offline. */
  fallbackUrl?: string;
  /** Its faded art stands in for a missing photo. */
  occasion: Occasion;
  artSize: number;
  isDimmed?: boolean;
  style: StyleProp<ViewStyle>;
}

export function ItemImage({
  url,
  fallbackUrl,
  occasion,
  artSize,
  isDimmed,
  style,
}: ItemImageProps) {
  const styles = useStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  const isOffline = useIsOffline();
  // Failures are recorded with the connection state, so that they are retried when it changes.
  const [failedKeys, setFailedKeys] = useState<string[]>([]);
  const source = [url, fallbackUrl].find(
    candidate => candidate && !failedKeys.includes(`${isOffline} ${candidate}`),
  );

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {source ? (
        <View style={[styles.photoLayer, isDimmed && styles.dimmed]}>
          <Image
            source={source}
            recyclingKey={source}
            alt=""
            contentFit="contain"
            cachePolicy="memory-disk"
            transition={isMotionReduced ? 0 : durationMs.short}
            onError={() => setFailedKeys([...failedKeys, `${isOffline} ${source}`])}
            style={styles.photo}
          />
        </View>
      ) : (
        <View style={styles.dimmed}>
          <Art name={occasion} size={artSize} />
        </View>
      )}
    </View>
  );
}

export function ItemThumbnail({ url, occasion }: Pick<ItemImageProps, 'url' | 'occasion'>) {
  const styles = useStyles(createStyles);
  return <ItemImage url={url} occasion={occasion} artSize={32} style={styles.thumbnail} />;
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      isolation: 'isolate',
      backgroundColor: colors.imageBackground,
    },
    // Multiplying turns a shop photo's white background into the frame's colour.
    photoLayer: { width: '100%', height: '100%', mixBlendMode: 'multiply' },
    photo: { flex: 1 },
    dimmed: { opacity: 0.4 },
    thumbnail: { width: 44, height: 44, padding: 3, borderRadius: radius.iconTile },
  });
