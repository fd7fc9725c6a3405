import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Footer } from '../../components/Footer';
import { Header } from '../../components/Header';
import { RequestError } from '../../components/Hint';
import { IconButton } from '../../components/IconButton';
import { ItemImage } from '../../components/ItemImage';
import { Screen } from '../../components/Screen';
import { useSheet } from '../../components/SheetProvider';
import { radius, spacing } from '../../theme';
import { openUrl } from '../../utils/openUrl';
import { ItemFacts } from './ItemFacts';
import { ItemMenu } from './ItemMenu';
import type { LoadedItem } from './WithItem';

const IMAGE_HEIGHT_FRACTION = 0.33;

interface ItemDetailLayoutProps extends LoadedItem {
  primaryAction: ReactNode;
  error?: unknown;
}

/** The parts of the item screen that hosts and guests share. */
export function ItemDetailLayout({
  list,
  item,
  fetchedAt,
  primaryAction,
  error,
  children,
}: PropsWithChildren<ItemDetailLayoutProps>) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { height } = useWindowDimensions();
  const { sourceUrl } = item;
  const menuButton = (
    <IconButton
      icon="dots-horizontal"
      label={t('common.more')}
      onPress={() => sheet.open(<ItemMenu list={list} item={item} />)}
    />
  );

  return (
    <Screen header={<Header trailing={menuButton} />} fetchedAt={fetchedAt}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <ItemImage
          url={item.imageUrl}
          fallbackUrl={item.thumbnailUrl}
          occasion={list.occasion}
          artSize={140}
          style={[styles.image, { height: height * IMAGE_HEIGHT_FRACTION }]}
        />
        <View style={styles.details}>
          <ItemFacts item={item} isHost={list.role !== 'guest'} />
          {children}
        </View>
      </ScrollView>
      <Footer>
        <RequestError error={error} />
        <ButtonRow>
          {sourceUrl ? (
            <Button
              variant="secondary"
              icon="open-in-new"
              label={t('item.openInShop')}
              onPress={() => openUrl(sourceUrl)}
            />
          ) : null}
          {primaryAction}
        </ButtonRow>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  image: { padding: spacing.lg, borderRadius: radius.sheet },
  details: { gap: spacing.md },
});
