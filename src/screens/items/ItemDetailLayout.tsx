import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Footer } from '../../components/Footer';
import { Header } from '../../components/Header';
import { RequestError } from '../../components/Hint';
import { ItemImage } from '../../components/ItemImage';
import { Screen } from '../../components/Screen';
import { useSheet } from '../../components/SheetProvider';
import { useHasLargeText } from '../../hooks/useIsCompact';
import { radius, spacing, useColors } from '../../theme';
import { openUrl } from '../../utils/openUrl';
import { ItemFacts } from './ItemFacts';
import { ItemMenu } from './ItemMenu';
import type { LoadedItem } from './WithItem';

const IMAGE_HEIGHT_FRACTION = 0.34;
const SCROLL_THROTTLE_MS = 50;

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
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const isFocused = useIsFocused();
  const [isImageVisible, setIsImageVisible] = useState(true);
  const { height } = useWindowDimensions();
  const { sourceUrl } = item;
  const imageHeight = Math.round(height * IMAGE_HEIGHT_FRACTION);
  const header = (
    <Header
      title={isImageVisible ? undefined : item.title}
      isOverImage={isImageVisible}
      onOpenMenu={() => sheet.open(<ItemMenu list={list} item={item} />)}
    />
  );

  return (
    <Screen
      header={header}
      headerColor={isImageVisible ? colors.imageBackground : undefined}
      fetchedAt={fetchedAt}
    >
      {/* The image's background is light in both themes. */}
      {isFocused && isImageVisible && <StatusBar barStyle="dark-content" />}
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={event => setIsImageVisible(event.nativeEvent.contentOffset.y < imageHeight)}
        contentContainerStyle={styles.content}
      >
        <View
          style={[
            styles.overscrollBackground,
            { height, top: -height, backgroundColor: colors.imageBackground },
          ]}
        />
        <ItemImage
          url={item.imageUrl}
          fallbackUrl={item.thumbnailUrl}
          occasion={list.occasion}
          artSize={140}
          style={[styles.image, { height: imageHeight }]}
        />
        <View style={styles.details}>
          <ItemFacts item={item} isHost={list.role !== 'guest'} />
          {children}
        </View>
      </ScrollView>
      <Footer>
        <RequestError error={error} />
        <ButtonRow sizing={hasLargeText ? 'equal' : 'fixed'}>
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
  content: { gap: spacing.lg, paddingBottom: spacing.xl },
  overscrollBackground: { position: 'absolute', width: '100%' },
  image: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  details: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
