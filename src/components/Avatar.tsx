import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '../theme';
import { AppText } from './AppText';

const TINTS = ['birthday', 'baby_shower', 'christmas', 'engagement', 'child_birthday'] as const;

export function Avatar({ name }: { name: string }) {
  const colors = useColors();
  const [initial = ''] = name;
  const tint = TINTS[(initial.codePointAt(0) ?? 0) % TINTS.length] ?? TINTS[0];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors.occasionTint[tint] }]}>
      <AppText variant="label" allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
