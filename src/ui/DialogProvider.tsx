import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { createRequiredContext } from '../bootstrap/required-context';
import { Button, type ButtonVariant } from './Button';
import { Dialog, type DialogText } from './Dialog';
import { Grid } from './Grid';
import { Column } from './Layout';

interface DialogChoice<Value> {
  label: string;
  value: Value;
  variant?: ButtonVariant;
}

interface ConfirmOptions extends DialogText {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RenderBody<Value> = (close: (value?: Value) => void) => ReactNode;

/** A dismissed or superseded dialog resolves undefined; `confirm` then resolves false. */
interface Dialogs {
  open<Value>(options: DialogText & { renderBody: RenderBody<Value> }): Promise<Value | undefined>;
  choose<Value>(
    options: DialogText & { choices: DialogChoice<Value>[] },
  ): Promise<Value | undefined>;
  confirm(options: ConfirmOptions): Promise<boolean>;
  dismiss(): void;
}

interface OpenDialog extends DialogText {
  children: ReactNode;
  onDismiss(): void;
}

type SetOpenDialog = (update: (current: OpenDialog | undefined) => OpenDialog | undefined) => void;

function createDialogs(setOpenDialog: SetOpenDialog): Dialogs {
  function open<Value>({ renderBody, ...text }: DialogText & { renderBody: RenderBody<Value> }) {
    return new Promise<Value | undefined>((resolve) => {
      function close(value?: Value) {
        setOpenDialog((current) => (current === dialog ? undefined : current));
        resolve(value);
      }
      const dialog: OpenDialog = { ...text, children: renderBody(close), onDismiss: () => close() };
      Keyboard.dismiss();
      setOpenDialog(() => dialog);
    });
  }

  const choose: Dialogs['choose'] = ({ choices, ...text }) => {
    const ButtonLayout = choices.length === 2 ? Grid : Column;
    return open({
      ...text,
      renderBody: (close) => (
        <ButtonLayout>
          {choices.map(({ label, value, variant }) => (
            <Button key={label} label={label} variant={variant} onPress={() => close(value)} />
          ))}
        </ButtonLayout>
      ),
    });
  };

  async function confirm({
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    ...text
  }: ConfirmOptions) {
    const isConfirmed = await choose({
      ...text,
      choices: [
        { label: cancelLabel, value: false, variant: 'secondary' },
        { label: confirmLabel, value: true, variant: isDestructive ? 'danger' : 'primary' },
      ],
    });
    return isConfirmed ?? false;
  }

  return { open, choose, confirm, dismiss: () => setOpenDialog(() => undefined) };
}

const [DialogContext, useDialog] = createRequiredContext<Dialogs>('DialogContext');
export { useDialog };

export function DialogProvider({ children }: { children: ReactNode }) {
  const [openDialog, setOpenDialog] = useState<OpenDialog>();
  const dialogs = useMemo(() => createDialogs(setOpenDialog), []);

  // Settles the promise of a dialog that is removed without an answer.
  useEffect(() => openDialog?.onDismiss, [openDialog]);

  return (
    <DialogContext value={dialogs}>
      <Column fill gap="none" collapsable={false} aria-hidden={openDialog !== undefined}>
        {children}
      </Column>
      {openDialog && <Dialog key={openDialog.title} {...openDialog} />}
    </DialogContext>
  );
}
