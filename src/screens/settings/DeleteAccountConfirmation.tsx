import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteMeMutation } from '../../api/accountApi';
import { Banner } from '../../components/Banner';
import { Confirmation } from '../../components/Confirmation';
import { TextField } from '../../components/form/TextField';
import { endSession } from '../../features/sessionThunks';
import { useLists } from '../../hooks/useResources';
import { useAppDispatch } from '../../store/hooks';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountConfirmation() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [deleteMe] = useDeleteMeMutation();
  const [text, setText] = useState('');
  const cohostedLists =
    useLists().data?.filter(list => list.role === 'owner' && list.cohostCount > 0) ?? [];

  async function deleteAccount() {
    await deleteMe().unwrap();
    await dispatch(endSession('signedOut'));
  }

  return (
    <Confirmation
      icon="trash-can-outline"
      title={t('settings.deletion.title')}
      message={t('settings.deletion.message')}
      confirmLabel={t('settings.deletion.confirm')}
      isConfirmDisabled={text.trim().toUpperCase() !== CONFIRMATION_WORD}
      onConfirm={deleteAccount}
    >
      {cohostedLists.length > 0 && (
        <Banner
          icon="account-multiple-outline"
          tone="warning"
          title={t('settings.deletion.cohostedLists', { count: cohostedLists.length })}
          message={cohostedLists.map(list => list.name).join('\n')}
        />
      )}
      <TextField
        label={t('settings.deletion.prompt', { word: CONFIRMATION_WORD })}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Confirmation>
  );
}
