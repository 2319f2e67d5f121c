import { useState, type ReactNode } from 'react';
import { problemWith, skipReasonSchema, tidy } from '@/domain/text';
import type { Slot } from '@/library/model';
import { skipSlot } from '@/library/slots';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { ask } from '@/ui/dialogs';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';
import { useAction } from './use-action';

const QUICK_PICKS = ['Variant not made', 'Damaged', 'Reference only'].map((label) => ({
  label,
  value: label,
}));

interface Props {
  slot: Pick<Slot, 'id' | 'name'>;
  close: (skipped: boolean) => void;
}

function SkipSheet({ slot, close }: Props): ReactNode {
  const [reason, setReason] = useState('');
  const problem = problemWith(skipReasonSchema, reason);
  const save = useAction(async (library) => {
    await skipSlot(library, slot.id, reason);
    close(true);
  });
  return (
    <Sheet
      title={`Skip ${slot.name}`}
      onClose={() => close(false)}
      footer={
        <Button
          grow
          kind="primary"
          label="Save"
          disabled={problem !== null}
          busy={save.busy}
          onPress={save.run}
        />
      }
    >
      <Choice
        hideLabel
        label="Quick picks"
        options={QUICK_PICKS}
        value={reason}
        onChange={setReason}
      />
      <TextField
        label="Reason"
        hint="It goes into the notes and the contact sheet."
        value={reason}
        error={tidy(reason) === '' ? null : problem}
        onChangeText={setReason}
      />
    </Sheet>
  );
}

/** Asks for the reason and skips the view. False if the maker thought better of it. */
export function askToSkip(slot: Props['slot']): Promise<boolean> {
  return ask<boolean>((close) => <SkipSheet slot={slot} close={close} />);
}
