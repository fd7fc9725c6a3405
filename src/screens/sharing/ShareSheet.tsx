import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useResetShareTokenMutation } from '../../api/sharingApi';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Confirmation } from '../../components/Confirmation';
import { Hint } from '../../components/Hint';
import { SheetTitle } from '../../components/SheetTitle';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useAppSelector } from '../../store/hooks';
import { CopyLinkButton } from './CopyLinkButton';
import { QrCard } from './QrCard';
import { SaveQrSheet } from './SaveQrSheet';
import { ShareTextButton } from './ShareTextButton';

export function ShareSheet({ listId }: { listId: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const list = useAppSelector(state => state.cache.listDetails[listId]?.data);
  const [resetShareToken, reset] = useResetShareTokenMutation();
  const [page, setPage] = useState<'main' | 'save' | 'reset'>('main');
  const showMainPage = () => setPage('main');
  const url = list?.shareUrl;

  if (!list || !url) {
    return <SheetTitle title={t('load.goneTitle')} />;
  }
  if (page === 'save') {
    return <SaveQrSheet list={list} url={url} onBack={showMainPage} />;
  }
  if (page === 'reset') {
    return (
      <Confirmation
        icon="link-variant-off"
        title={t('share.reset.title')}
        message={t('share.reset.message')}
        confirmLabel={t('share.reset.action')}
        onConfirm={() => resetShareToken({ listId }).unwrap()}
        onDone={showMainPage}
      />
    );
  }
  return (
    <>
      <SheetTitle title={t('share.title')} />
      <QrCard list={list} url={url} />
      <CopyLinkButton url={url} />
      {reset.isSuccess && (
        <Hint icon="check-circle" color="success" text={t('share.reset.done')} isAlert />
      )}
      <ButtonRow sizing="proportional">
        <ShareTextButton text={t('share.text', { name: list.name, url })} />
        <Button
          variant="secondary"
          icon="tray-arrow-down"
          label={t('share.save')}
          isDisabled={isOffline}
          onPress={() => setPage('save')}
        />
      </ButtonRow>
      <Button
        variant="plain"
        isSmall
        label={t('share.reset.action')}
        isDisabled={isOffline}
        onPress={() => setPage('reset')}
      />
    </>
  );
}
