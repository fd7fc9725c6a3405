import { useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '../../hooks/useIsOffline';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Footer } from '../Footer';
import { RequestError } from '../Hint';

interface FormLayoutProps {
  submitLabel: string;
  onSubmit(): void;
  isPending: boolean;
  isSubmitDisabled?: boolean;
  error?: unknown;
}

/** Scrolling fields above a submit button that stays on top of the keyboard. */
export function FormLayout(props: PropsWithChildren<FormLayoutProps>) {
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
        style={styles.scrollView}
      >
        {props.children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Footer onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          <RequestError error={props.error} />
          <Button
            label={props.submitLabel}
            isDisabled={isOffline || props.isSubmitDisabled}
            isPending={props.isPending}
            onPress={props.onSubmit}
          />
        </Footer>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  fields: {
    gap: 14,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
});
