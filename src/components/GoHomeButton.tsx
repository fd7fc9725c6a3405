import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

export function GoHomeButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('common.goToLists')}
      onPress={() => navigation.dispatch(StackActions.popToTop())}
    />
  );
}
