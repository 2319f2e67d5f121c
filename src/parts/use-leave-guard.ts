import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { confirm } from '@/ui/dialogs';

const QUESTION = {
  title: 'Leave without saving?',
  text: 'What you entered here will be lost.',
  action: 'Leave',
  cancel: 'Stay',
  danger: true,
};

/** Asks before unsaved typing is left behind. Once it is saved, call the result and then leave. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const [leaving, setLeaving] = useState(false);
  const allow = usePreventRemove(unsaved && !leaving, ({ repeat }) => {
    void confirm(QUESTION).then((leave) => {
      setLeaving(leave);
      if (leave) repeat();
    });
  });
  return () => {
    setLeaving(true);
    allow();
  };
}
