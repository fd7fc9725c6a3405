import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ArtTile } from '../../components/Art';
import { spacing, useStyles, type Colors } from '../../theme';

const CANVAS = { width: 358, height: 284 };
// The height that the sign-in form needs below the collage.
const FORM_HEIGHT = 560;
const MIN_SCALE = 0.55;

const TILES = [
  { occasion: 'child_birthday', left: 0, top: 16, size: 112, rotate: '-9deg' },
  { occasion: 'wedding', left: 244, top: 2, size: 112, rotate: '9deg' },
  { occasion: 'birthday', left: 101, top: 66, size: 156, rotate: '-2deg' },
  { occasion: 'christmas', left: 12, top: 174, size: 104, rotate: '7deg' },
  { occasion: 'baby_shower', left: 242, top: 164, size: 110, rotate: '-8deg' },
] as const;

export function OccasionCollage() {
  const styles = useStyles(createStyles);
  const { width, height, fontScale } = useWindowDimensions();
  const widthScale = (width - 2 * spacing.lg) / CANVAS.width;
  const scale = Math.max(
    MIN_SCALE,
    Math.min(1, widthScale, (height - FORM_HEIGHT * fontScale) / CANVAS.height),
  );
  return (
    <View style={[styles.canvas, { width: CANVAS.width * scale, height: CANVAS.height * scale }]}>
      {TILES.map(({ occasion, left, top, size, rotate }) => (
        <ArtTile
          key={occasion}
          occasion={occasion}
          size={size * scale}
          style={[styles.tile, { left: left * scale, top: top * scale, transform: [{ rotate }] }]}
        />
      ))}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    canvas: { alignSelf: 'center' },
    tile: { position: 'absolute', borderWidth: 4, borderColor: colors.background },
  });
