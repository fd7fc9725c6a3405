import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { themeSelected } from '../../features/devicePreferencesSlice';
import { useHasLargeText } from '../../hooks/useIsCompact';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { radius, size, spacing, useStyles, type Colors } from '../../theme';

const THEMES = [
  { theme: 'light', icon: 'white-balance-sunny' },
  { theme: 'dark', icon: 'weather-night' },
  { theme: 'system', icon: 'cellphone' },
] as const;

export function ThemeSelector() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const hasLargeText = useHasLargeText();
  const selectedTheme = useAppSelector(state => state.preferences.theme);
  return (
    <Card
      role="radiogroup"
      aria-label={t('settings.appearance')}
      style={[styles.selector, !hasLargeText && styles.row]}
    >
      {THEMES.map(({ theme, icon }) => {
        const isSelected = theme === selectedTheme;
        const color = isSelected ? 'onAccentTint' : 'textSecondary';
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={isSelected}
            onPress={() => dispatch(themeSelected(theme))}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Icon name={icon} size={18} color={color} />
            <AppText variant="label" color={color}>
              {t(`settings.themes.${theme}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    selector: { padding: 5 },
    row: { flexDirection: 'row', flexWrap: 'wrap' },
    option: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: size.minTouchTarget,
      gap: 6,
      paddingHorizontal: spacing.xs,
      borderWidth: 1,
      borderColor: colors.surface,
      borderRadius: radius.iconTile,
    },
    selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  });
