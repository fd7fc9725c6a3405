import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAppSelector } from '../../store/hooks';

export function PendingLinkBanner() {
  const { t } = useTranslation();
  const link = useAppSelector(state => state.pendingLink.link);
  return (
    link && <Banner icon="gift-outline" tone="accent" message={t(`signIn.pending.${link.kind}`)} />
  );
}
