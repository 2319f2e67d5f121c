import { Fragment, useState, type ReactNode } from 'react';
import { Button } from './button';
import type { Glyph } from './icon';
import { Group, ListRow } from './list';
import { Sheet } from './sheet';
import { createStore } from './store';
import { Text } from './text';
import { TextField } from './text-field';

const open = createStore<{ key: number; content: ReactNode }[]>([]);
let opened = 0;

export function DialogHost(): ReactNode {
  return open.useValue().map(({ key, content }) => <Fragment key={key}>{content}</Fragment>);
}

/** Shows what `render` makes, usually a `Sheet`, until it calls `close` with the answer. */
export function ask<Answer>(
  render: (close: (answer: Answer) => void) => ReactNode,
): Promise<Answer> {
  return new Promise((resolve) => {
    const key = ++opened;
    const content = render((answer) => {
      open.update((all) => all.filter((dialog) => dialog.key !== key));
      resolve(answer);
    });
    open.update((all) => [...all, { key, content }]);
  });
}

interface Question {
  title: string;
  text: string;
  /** The button that agrees, such as "Delete". */
  action: string;
  cancel?: string;
  danger?: boolean;
}

export function confirm({
  title,
  text,
  action,
  cancel = 'Cancel',
  danger,
}: Question): Promise<boolean> {
  return ask<boolean>((close) => (
    <Sheet
      title={title}
      onClose={() => close(false)}
      footer={
        <>
          <Button grow label={cancel} onPress={() => close(false)} />
          <Button
            grow
            kind={danger ? 'danger' : 'primary'}
            label={action}
            onPress={() => close(true)}
          />
        </>
      }
    >
      <Text>{text}</Text>
    </Sheet>
  ));
}

/** `what` completes "Delete …?". */
export function confirmDelete(what: string, text: string): Promise<boolean> {
  return confirm({ title: `Delete ${what}?`, text, action: 'Delete', danger: true });
}

interface TextQuestion {
  title: string;
  label: string;
  action: string;
  initial?: string;
  placeholder?: string;
  /** The message for a value that will not do, or null. */
  check: (value: string) => string | null;
}

/** Asks for one line of text. Null when the maker closes it. */
export function promptText(question: TextQuestion): Promise<string | null> {
  return ask<string | null>((close) => <TextPrompt {...question} close={close} />);
}

function TextPrompt(props: TextQuestion & { close: (value: string | null) => void }): ReactNode {
  const { title, label, action, initial = '', placeholder, check, close } = props;
  const [value, setValue] = useState(initial);
  const [tried, setTried] = useState(false);
  const submit = (): void => (check(value) === null ? close(value) : setTried(true));
  return (
    <Sheet
      title={title}
      onClose={() => close(null)}
      footer={<Button grow kind="primary" label={action} onPress={submit} />}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        value={value}
        placeholder={placeholder}
        error={tried ? check(value) : null}
        onChangeText={setValue}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}

export interface MenuItem {
  title: string;
  detail?: string;
  icon: Glyph;
  danger?: boolean;
  onPress: () => unknown;
}

/** Offers a list of actions. False entries are left out. */
export function showMenu(title: string, items: (MenuItem | false)[]): void {
  void ask<void>((close) => (
    <Sheet title={title} onClose={close}>
      <Group>
        {items.map(
          (item) =>
            item && (
              <ListRow
                key={item.title}
                {...item}
                trailing={null}
                onPress={() => {
                  close();
                  item.onPress();
                }}
              />
            ),
        )}
      </Group>
    </Sheet>
  ));
}
