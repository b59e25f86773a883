import type { ReactNode } from "react";
import type { Action } from "@/components/banner";
import { Button } from "@/components/button";
import { RadioRow } from "@/components/choice-rows";
import type { IconName } from "@/components/icon";
import { RowGroup, type RowProps } from "@/components/row";
import { Sheet } from "@/components/sheet";

interface Props {
  title: string;
  options: { id: string; row: RowProps }[];
  chosenId: string | undefined;
  onChoose: (id: string) => void;
  /** For when none of the options is right. */
  other: Action & { icon: IconName };
  onClose: () => void;
  children?: ReactNode;
}

/** Opens over another sheet, and closes as soon as something is chosen. */
export function ChoiceSheet({
  title,
  options,
  chosenId,
  onChoose,
  other,
  onClose,
  children,
}: Props) {
  const closing = (act: () => void) => () => {
    onClose();
    act();
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button variant="secondary" {...other} onPress={closing(other.onPress)} />}
    >
      {options.length > 0 && (
        <RowGroup role="radiogroup">
          {options.map(({ id, row }) => (
            <RadioRow
              key={id}
              chosen={id === chosenId}
              onPress={closing(() => onChoose(id))}
              {...row}
            />
          ))}
        </RowGroup>
      )}
      {children}
    </Sheet>
  );
}
