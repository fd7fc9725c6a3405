import { Component, useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { StatusView } from '../StatusView';

function CrashScreen({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation();
  const { splashScreen } = useDevice();
  // After a failure at launch, the navigator never gets to hide the splash screen.
  useEffect(() => {
    splashScreen.hideSplash();
  }, [splashScreen]);
  return (
    <Screen>
      <StatusView
        icon="alert-circle-outline"
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={onRestart} />
      </StatusView>
    </Screen>
  );
}

/** Replaces a tree that failed to render with a way to start again. Nothing is reported anywhere. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
