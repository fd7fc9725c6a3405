import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DisplayNameScreen } from '../screens/auth/DisplayNameScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { GiversScreen } from '../screens/gifts/GiversScreen';
import { MyGiftsScreen } from '../screens/gifts/MyGiftsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { AddItemScreen } from '../screens/items/AddItemScreen';
import { EditItemScreen } from '../screens/items/EditItemScreen';
import { ItemDetailScreen } from '../screens/items/ItemDetailScreen';
import { EditListScreen } from '../screens/lists/EditListScreen';
import { ListDetailScreen } from '../screens/lists/ListDetailScreen';
import { NewListScreen } from '../screens/lists/NewListScreen';
import { ReorderItemsScreen } from '../screens/lists/ReorderItemsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { CohostsScreen } from '../screens/sharing/CohostsScreen';
import { InviteScreen } from '../screens/sharing/InviteScreen';
import { JoinScreen } from '../screens/sharing/JoinScreen';
import { ScanScreen } from '../screens/sharing/ScanScreen';
import { useAppSelector } from '../store/hooks';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

// Forms are cards that slide up rather than native modals, above which iOS could not show the sheet.
const formOptions = { animation: 'slide_from_bottom', gestureDirection: 'horizontal' } as const;

const signedOutScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
  </>
);

const newUserScreens = <Stack.Screen name="DisplayName" component={DisplayNameScreen} />;

const signedInScreens = (
  <>
    <Stack.Screen name="Home" component={HomeScreen} />
    <Stack.Screen name="ListDetail" component={ListDetailScreen} />
    <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
    <Stack.Screen name="ReorderItems" component={ReorderItemsScreen} />
    <Stack.Screen name="Givers" component={GiversScreen} />
    <Stack.Screen name="Cohosts" component={CohostsScreen} />
    <Stack.Screen name="MyGifts" component={MyGiftsScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Group screenOptions={formOptions}>
      <Stack.Screen name="NewList" component={NewListScreen} />
      <Stack.Screen name="EditList" component={EditListScreen} />
      <Stack.Screen name="AddItem" component={AddItemScreen} />
      <Stack.Screen name="EditItem" component={EditItemScreen} />
      <Stack.Screen name="Scan" component={ScanScreen} />
      <Stack.Screen name="Join" component={JoinScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
    </Stack.Group>
  </>
);

export function RootStack() {
  const hasUser = useAppSelector(state => state.session.user !== null);
  const needsDisplayName = useAppSelector(state => state.session.needsDisplayName);
  const userScreens = needsDisplayName ? newUserScreens : signedInScreens;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasUser ? userScreens : signedOutScreens}
    </Stack.Navigator>
  );
}
