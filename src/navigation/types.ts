import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RootStackParamList = {
  SignIn: undefined;
  SignInCode: undefined;
  DisplayName: undefined;
  Home: undefined;
  NewList: { sourceListId?: string; returnsToCaller?: boolean } | undefined;
  EditList: { listId: string };
  ListDetail: { listId: string };
  ReorderItems: { listId: string };
  Givers: { listId: string };
  AddItem: { listId?: string; sharedText?: string };
  EditItem: { listId: string; itemId: string };
  ItemDetail: { listId: string; itemId: string };
  Cohosts: { listId: string };
  Join: { shareToken: string };
  Invite: { token: string };
  Scan: undefined;
  MyGifts: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
