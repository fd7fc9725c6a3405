import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ControlFrame, Field } from '../../components/form/Field';
import { spacing, useIsDark, useStyles, type Colors } from '../../theme';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  code: string;
  error: string | undefined;
  onChange(code: string): void;
}

/** Takes the code out of pasted text such as "123 456" or a whole line of the e-mail. */
function extractCode(text: string): string {
  const pastedCode = /\b\d{3}[\s-]?\d{3}\b/.exec(text)?.[0] ?? text;
  return pastedCode.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** One input, which autofill and paste need, covered by a cell for each digit. */
export function CodeField({ code, error, onChange }: CodeFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isDark = useIsDark();
  const [isFocused, setIsFocused] = useState(false);
  const isComplete = code.length === CODE_LENGTH;

  function handleChangeText(text: string) {
    // Input after a complete code starts a new one.
    const isAppended = isComplete && text.length > code.length && text.startsWith(code);
    onChange(extractCode(isAppended ? text.slice(code.length) : text));
  }

  return (
    <Field label={t('signInCode.label')} error={error}>
      <View>
        <TextInput
          aria-label={t('signInCode.label')}
          value={code}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={StyleSheet.absoluteFill}
        />
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => {
            const hasCaret = isFocused && index === code.length;
            return (
              <ControlFrame
                key={index}
                hasError={isComplete && Boolean(error)}
                isFocused={hasCaret}
                style={styles.cell}
              >
                <AppText variant="title">{code[index]}</AppText>
                {hasCaret && <View style={styles.caret} />}
              </ControlFrame>
            );
          })}
        </View>
      </View>
    </Field>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    cells: {
      flexDirection: 'row',
      gap: spacing.sm,
      backgroundColor: colors.background,
      pointerEvents: 'none',
    },
    cell: { flex: 1, justifyContent: 'center', minHeight: 60 },
    caret: { width: 2, height: 24, borderRadius: 1, backgroundColor: colors.accent },
  });
