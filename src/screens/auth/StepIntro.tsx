import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing } from '../../theme';

interface StepIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

export function StepIntro({ icon, title, message }: StepIntroProps) {
  const isCompact = useIsCompact();
  return (
    <View style={styles.intro}>
      <IconTile icon={icon} diameter={64} />
      <AppText role="heading" variant={isCompact ? 'title' : 'display'} style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginBottom: spacing.sm },
  title: { marginTop: spacing.sm },
});
