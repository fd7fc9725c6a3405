import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FloatingButton } from '../../components/FloatingButton';
import { Header } from '../../components/Header';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import { useSheet } from '../../components/SheetProvider';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useList } from '../../hooks/useResources';
import type { ScreenProps } from '../../navigation/types';
import { useColors } from '../../theme';
import { ItemGrid } from './ItemGrid';
import { ListMenu } from './ListMenu';
import { ListSkeleton } from './ListSkeleton';

// The scroll offset at which the list's name has left the hero and moves to the header.
const TITLE_SCROLL_OFFSET = 70;

export function ListDetailScreen({ navigation, route }: ScreenProps<'ListDetail'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const sheet = useSheet();
  const isOffline = useIsOffline();
  const resource = useList(route.params.listId);
  const [isScrolled, setIsScrolled] = useState(false);
  const list = resource.data;

  if (!list) {
    return (
      <Screen header={<Header />}>
        <LoadState resource={resource} skeleton={<ListSkeleton />} />
      </Screen>
    );
  }

  const tint = colors.occasionTint[list.occasion];
  const isGuest = list.role === 'guest';
  const openMenu = () => sheet.open(<ListMenu list={list} />);
  return (
    <Screen
      header={<Header title={isScrolled ? list.name : undefined} onOpenMenu={openMenu} />}
      headerColor={tint}
      fetchedAt={resource.fetchedAt}
    >
      <View style={styles.body}>
        <View style={[styles.overscrollBackground, { backgroundColor: tint }]} />
        <ItemGrid
          list={list}
          resource={resource}
          onScroll={offsetY => setIsScrolled(offsetY > TITLE_SCROLL_OFFSET)}
        />
      </View>
      <FloatingButton
        variant={isGuest ? 'secondary' : 'primary'}
        label={t(isGuest ? 'list.addGuestItem' : 'list.addItem')}
        isDisabled={isOffline}
        onPress={() => navigation.navigate('AddItem', { listId: list.id })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  overscrollBackground: { position: 'absolute', width: '100%', height: '40%' },
});
