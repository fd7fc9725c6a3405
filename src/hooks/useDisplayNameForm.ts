import { useForm } from 'react-hook-form';
import { useUpdateMeMutation } from '../api/accountApi';
import { useAppSelector } from '../store/hooks';
import { useAsyncAction } from './useAsyncAction';

export function useDisplayNameForm(onSaved?: () => void) {
  const displayName = useAppSelector(state => state.session.user?.displayName ?? '');
  const { control, handleSubmit } = useForm({ defaultValues: { displayName } });
  const [updateMe] = useUpdateMeMutation();
  const save = useAsyncAction(async (values: { displayName: string }) => {
    await updateMe({ displayName: values.displayName.trim() }).unwrap();
    onSaved?.();
  });
  const submit = () => handleSubmit(save.run)();
  return { control, submit, isPending: save.isPending, error: save.error };
}
