import { useNavigation, usePreventRemove } from 'expo-router';
import { useRef } from 'react';
import { confirm } from '@/ui/dialogs';

/** Asks before unsaved typing is left behind. Call the returned function once it is saved. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(unsaved, ({ data }) => {
    const question = {
      title: 'Leave without saving?',
      text: 'What you entered here will be lost.',
      action: 'Leave',
      cancel: 'Stay',
      danger: true,
    };
    const answer = saved.current ? Promise.resolve(true) : confirm(question);
    void answer.then((leave) => leave && navigation.dispatch(data.action));
  });
  return () => void (saved.current = true);
}
