import { RowGroup } from './Card';
import { Row } from './Row';
import { useSheet } from './SheetProvider';
import { SheetTitle } from './SheetTitle';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface OptionListProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** The content of a sheet that offers a single choice. */
export function OptionList<Value extends string>({
  title,
  options,
  value,
  onChange,
}: OptionListProps<Value>) {
  const sheet = useSheet();
  return (
    <>
      <SheetTitle title={title} />
      <RowGroup>
        {options.map(option => (
          <Row
            key={option.value}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheet.close();
            }}
          />
        ))}
      </RowGroup>
    </>
  );
}
