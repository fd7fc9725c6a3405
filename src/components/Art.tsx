import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { Occasion } from '../api/types';
import { useColors } from '../theme';
import { artByName } from '../theme/art.gen';

interface ArtProps {
  name: Occasion | 'logo';
  size: number;
}

export const Art = memo(function ArtView({ name, size }: ArtProps) {
  return (
    <View aria-hidden>
      <SvgXml xml={artByName[name]} width={size} height={size} />
    </View>
  );
});

interface ArtTileProps {
  occasion: Occasion;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** An occasion's art on its tint. */
export function ArtTile({ occasion, size, style }: ArtTileProps) {
  const backgroundColor = useColors().occasionTint[occasion];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.22, backgroundColor },
        style,
      ]}
    >
      <Art name={occasion} size={Math.round(size * 0.8)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
