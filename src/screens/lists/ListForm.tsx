import type { PropsWithChildren, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getTimeZone } from 'react-native-localize';
import { Confirmation } from '../../components/Confirmation';
import { FormLayout } from '../../components/form/FormLayout';
import { Hint } from '../../components/Hint';
import { useSheet } from '../../components/SheetProvider';
import { requestNotificationPermission } from '../../features/notificationThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { getNextDay } from '../../utils/dates';
import { predictIsRevealed, trimListFields, type ListFields } from './listFields';
import { ListFormFields } from './ListFormFields';

interface ListFormProps {
  initialFields: ListFields;
  isRevealed: boolean;
  submitLabel: string;
  /** Resolves to the list's id. */
  onSave(fields: ListFields): Promise<string>;
  onSaved(listId: string): void;
  /** Renders an action that leaves the form. It calls `disableGuard` to leave without asking. */
  renderExitAction?(disableGuard: () => void): ReactNode;
}

function RevealHint({ eventDate, isRevealed }: { eventDate: string | null; isRevealed: boolean }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (isRevealed) {
    return <Hint icon="eye-outline" text={t('listForm.revealedHint')} />;
  }
  const text = eventDate
    ? t('listForm.datedHint', { date: formatDate(getNextDay(eventDate)) })
    : t('listForm.undatedHint');
  return <Hint icon="eye-off-outline" text={text} />;
}

/** The list's fields, below `children`. */
export function ListForm({
  initialFields,
  isRevealed,
  children,
  ...props
}: PropsWithChildren<ListFormProps>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sheet = useSheet();
  const remindersEnabled = useAppSelector(state => state.session.user?.remindersEnabled);
  const { control, formState, handleSubmit } = useForm({ defaultValues: initialFields });
  const disableGuard = useDiscardGuard(formState.isDirty);
  const eventDate = useWatch({ control, name: 'eventDate' });
  const willBeRevealed = predictIsRevealed(
    { eventDate: initialFields.eventDate, isRevealed },
    eventDate,
    getTimeZone(),
  );

  async function saveList(fields: ListFields) {
    const listId = await props.onSave(trimListFields(fields));
    disableGuard();
    props.onSaved(listId);
    if (fields.eventDate && remindersEnabled) {
      dispatch(requestNotificationPermission());
    }
  }
  const save = useAsyncAction(saveList);

  function confirmAndSave(fields: ListFields) {
    if (willBeRevealed === isRevealed) {
      save.run(fields);
      return;
    }
    const change = willBeRevealed ? 'revealsNow' : 'hidesAgain';
    sheet.open(
      <Confirmation
        icon={willBeRevealed ? 'eye-outline' : 'eye-off-outline'}
        tone="accent"
        title={t(`listForm.${change}.title`)}
        message={t(`listForm.${change}.message`)}
        confirmLabel={t(`listForm.${change}.confirm`)}
        onConfirm={() => saveList(fields)}
      />,
    );
  }

  return (
    <FormLayout
      submitLabel={props.submitLabel}
      isPending={save.isPending}
      error={save.error}
      onSubmit={handleSubmit(confirmAndSave)}
    >
      {children}
      <ListFormFields control={control} />
      <RevealHint eventDate={eventDate} isRevealed={willBeRevealed} />
      {props.renderExitAction?.(disableGuard)}
    </FormLayout>
  );
}
