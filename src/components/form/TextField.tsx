import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, type TextInputProps } from 'react-native';
import {
  fonts,
  MAX_FONT_SCALE,
  size,
  useColors,
  useIsDark,
  useStyles,
  type Colors,
} from '../../theme';
import { ControlFrame, Field, type FieldProps } from './Field';

const MULTILINE_MIN_HEIGHT = 92;

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isOptional,
  counter,
  error,
  trailing,
  style,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles(createStyles);
  const colors = useColors();
  const isDark = useIsDark();
  const [isFocused, setIsFocused] = useState(false);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const multilineStyle = [styles.multiline, { minHeight: MULTILINE_MIN_HEIGHT * fontScale }];
  return (
    <Field label={label} isOptional={isOptional} counter={counter} error={error}>
      <ControlFrame isFocused={isFocused} hasError={Boolean(error)}>
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textTertiary}
          cursorColor={colors.accent}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && multilineStyle, style]}
        />
        {trailing}
      </ControlFrame>
    </Field>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: size.control - 2,
      paddingHorizontal: 14,
      color: colors.textPrimary,
      fontFamily: fonts.medium,
      fontSize: 15,
      // The frame shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: {
      paddingTop: 14,
      paddingBottom: 14,
      lineHeight: 21,
      textAlignVertical: 'top',
    },
  });
