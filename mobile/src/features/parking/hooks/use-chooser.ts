import { useAppNavigation } from "@/hooks/use-app-navigation";
import { chosenFrom, type Choice } from "../lib/choice";

export interface Chooser<Item> {
  /** Undefined until they have loaded. */
  items: Item[] | undefined;
  chosen: Item | undefined;
  choose: (id: string) => void;
  /** Opens the form. What is saved there becomes the chosen one. */
  add: () => void;
}

interface Options<Item> {
  items: Item[] | undefined;
  choice: Choice | undefined;
  usualId?: string;
  form: "VehicleForm" | "CardForm";
  onChange: (choice: Choice) => void;
}

export function useChooser<Item extends { id: string }>({
  items,
  choice,
  usualId,
  form,
  onChange,
}: Options<Item>): Chooser<Item> {
  const navigation = useAppNavigation();
  const chosen = chosenFrom(items, choice, usualId);
  return {
    items,
    chosen,
    choose: (id) => onChange({ id }),
    add() {
      onChange({ id: chosen?.id, idsBeforeAdding: items?.map(({ id }) => id) });
      navigation.navigate(form);
    },
  };
}
