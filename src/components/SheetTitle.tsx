import { AppText } from './AppText';

export function SheetTitle({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="title" align="center" numberOfLines={4}>
      {title}
    </AppText>
  );
}
