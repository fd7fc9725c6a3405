import { AppText } from './AppText';

/** The sheet takes its accessible name from this element. */
export const SHEET_TITLE_ID = 'sheet-title';

export function SheetTitle({ title }: { title: string }) {
  return (
    <AppText id={SHEET_TITLE_ID} role="heading" variant="title" align="center" numberOfLines={4}>
      {title}
    </AppText>
  );
}
