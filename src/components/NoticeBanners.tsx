import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDismissNoticeMutation, useGetNoticesQuery } from '../api/reservationsApi';
import type { Notice } from '../api/types';
import { useIsOffline } from '../hooks/useIsOffline';
import { useAppSelector } from '../store/hooks';
import { Banner } from './Banner';
import { RequestError } from './Hint';
import { IconButton } from './IconButton';

function NoticeBanner({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [dismissNotice, dismissal] = useDismissNoticeMutation();
  const { listId, itemId, itemTitle, previousTitle = '' } = notice;
  return (
    <>
      <Banner
        icon="bell-alert-outline"
        tone="warning"
        title={notice.listName}
        message={t(`notices.${notice.kind}`, { itemTitle, previousTitle })}
        onPress={() =>
          itemId
            ? navigation.navigate('ItemDetail', { listId, itemId })
            : navigation.navigate('ListDetail', { listId })
        }
        trailing={
          <IconButton
            icon="close"
            iconSize={20}
            color="warning"
            label={t('common.dismiss')}
            isDisabled={isOffline}
            isPending={dismissal.isLoading}
            onPress={() => dismissNotice(notice.id)}
          />
        }
      />
      <RequestError error={dismissal.error} />
    </>
  );
}

/** The newest changes to items that the user reserved. Dismissing one brings up the next. */
export function NoticeBanners({ maxCount }: { maxCount?: number }) {
  useGetNoticesQuery();
  const notices = useAppSelector(state => state.cache.notices);
  return notices.slice(0, maxCount).map(notice => <NoticeBanner key={notice.id} notice={notice} />);
}
