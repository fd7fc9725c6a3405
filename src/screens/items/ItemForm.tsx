import type { PropsWithChildren } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { constraints } from '../../api/constraints.gen';
import type { ListSummary } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { FieldRow } from '../../components/form/FieldRow';
import { FormLayout } from '../../components/form/FormLayout';
import { FormTextField } from '../../components/form/FormTextField';
import { Stepper } from '../../components/form/Stepper';
import { SwitchRow } from '../../components/SwitchRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useList } from '../../hooks/useResources';
import { isSameLink } from '../../utils/links';
import { toItemFields, type ItemFields, type ItemFormValues } from './itemFields';
import { LinkField } from './LinkField';
import { PhotoField } from './PhotoField';
import { PriceField } from './PriceField';
import type { ItemFormState } from './useItemForm';

export type TargetList = Pick<ListSummary, 'id' | 'name' | 'occasion' | 'role' | 'ownerName'>;

interface ItemFormProps {
  state: ItemFormState;
  list: TargetList;
  /** The item being edited, which is not a duplicate of itself. */
  itemId?: string;
  onSave(fields: ItemFields, isReservedByMe: boolean): Promise<void>;
  onSaved(): void;
}

function DuplicateLinkBanner({
  state,
  list,
  itemId,
}: Pick<ItemFormProps, 'state' | 'list' | 'itemId'>) {
  const { t } = useTranslation();
  const link = useWatch({ control: state.form.control, name: 'sourceUrl' });
  const duplicate = useList(list.id).data?.items.find(
    item => item.id !== itemId && item.sourceUrl && isSameLink(item.sourceUrl, link),
  );
  return (
    duplicate && (
      <Banner
        icon="content-duplicate"
        tone="warning"
        title={t('itemForm.duplicateTitle')}
        message={t('itemForm.duplicateMessage', { title: duplicate.title })}
      />
    )
  );
}

/** The item's fields, below `children`. */
export function ItemForm({
  state,
  list,
  itemId,
  onSave,
  onSaved,
  children,
}: PropsWithChildren<ItemFormProps>) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { control, handleSubmit } = state.form;
  const imageUrl = useWatch({ control, name: 'imageUrl' });
  const isGuest = list.role === 'guest';

  const save = useAsyncAction(async (values: ItemFormValues) => {
    await onSave(toItemFields(values, formatters), values.isReservedByMe);
    state.disableGuard();
    onSaved();
  });

  return (
    <FormLayout
      submitLabel={t('itemForm.save')}
      isPending={save.isPending}
      isSubmitDisabled={state.upload.isPending}
      error={save.error}
      onSubmit={handleSubmit(save.run)}
    >
      {children}
      <LinkField control={control} detection={state.detection} />
      {/* After saving, the new item would count as its own duplicate. */}
      {!save.isPending && <DuplicateLinkBanner state={state} list={list} itemId={itemId} />}
      <PhotoField
        imageUrl={imageUrl}
        occasion={list.occasion}
        upload={state.upload}
        onRemove={() => state.setImageUrl('')}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('itemForm.title')}
        placeholder={t('itemForm.titlePlaceholder')}
        requiredMessage={t('itemForm.titleRequired')}
        maxLength={constraints.ItemTitle.maxLength}
        returnKeyType="next"
        onSubmitEditing={() => state.form.setFocus('price')}
      />
      <FieldRow>
        <PriceField control={control} />
        <Field label={t('itemForm.quantity')}>
          <Controller
            control={control}
            name="quantity"
            render={({ field }) => (
              <Stepper
                label={t('itemForm.quantity')}
                value={field.value}
                max={constraints.Quantity.maximum}
                onChange={field.onChange}
              />
            )}
          />
        </Field>
      </FieldRow>
      <FormTextField
        control={control}
        name="note"
        label={t('itemForm.note')}
        placeholder={t('itemForm.notePlaceholder')}
        maxLength={constraints.Note.maxLength}
        multiline
      />
      <Card>
        <Controller
          control={control}
          name={isGuest ? 'isReservedByMe' : 'isTopWish'}
          render={({ field }) => (
            <SwitchRow
              icon={isGuest ? 'gift-outline' : 'heart-outline'}
              title={t(isGuest ? 'itemForm.giving' : 'item.topWish')}
              subtitle={t(isGuest ? 'itemForm.givingExplanation' : 'itemForm.topWishExplanation')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
    </FormLayout>
  );
}
