import { nameSchema, problemWith } from '@/domain/text';
import { promptText } from '@/ui/dialogs';

/** Asks for the name of a collection, batch or product. Null when the maker closes the sheet. */
export function askName(title: string, initial?: string): Promise<string | null> {
  const check = (value: string): string | null => problemWith(nameSchema, value);
  return promptText({
    title,
    label: 'Name',
    action: initial === undefined ? 'Create' : 'Save',
    initial,
    check,
  });
}
