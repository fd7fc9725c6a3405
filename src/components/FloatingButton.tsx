import { StyleSheet } from 'react-native';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { radius, spacing, useStyles, type Colors } from '../theme';
import { Button, type ButtonProps } from './Button';

export function FloatingButton(props: ButtonProps) {
  const styles = useStyles(createStyles);
  const bottom = useBottomPadding();
  return <Button icon="plus" {...props} style={[styles.button, { bottom }]} />;
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: spacing.lg,
      maxWidth: '90%',
      paddingLeft: spacing.lg,
      paddingHorizontal: 20,
      borderRadius: radius.pill,
      boxShadow: `0 8px 20px ${colors.shadow}`,
    },
  });
