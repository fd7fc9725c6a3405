import { StyleSheet, View } from 'react-native';
import { radius, size, tones, useColors, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** Draws a circle of this diameter instead of the small tile. */
  diameter?: number;
}

export function IconTile({ icon, tone = 'accent', diameter }: IconTileProps) {
  const colors = useColors();
  const { background, foreground } = tones[tone];
  const width = diameter ?? size.iconTile;
  const borderRadius = diameter ? radius.pill : radius.iconTile;
  return (
    <View
      style={[
        styles.tile,
        { width, height: width, borderRadius, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={diameter ? diameter * 0.45 : 20} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
