import { useMemo, type ReactNode } from 'react';

import { Button } from '../button';
import { ChoiceList, type Choice } from './choice-list';
import { useShowDialog, type ShowDialog } from './dialog-provider';
import { Sheet, type DialogTexts } from './sheet';
import { TextPrompt, type TextPromptOptions } from './text-prompt';

interface ConfirmOptions extends DialogTexts {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Each function resolves when its dialog closes: with undefined or false when the user dismissed it. */
export interface Dialogs {
  showSheet<Result>(
    texts: DialogTexts,
    renderContent: (close: (result?: Result) => void) => ReactNode,
  ): Promise<Result | undefined>;
  choose<Value>(options: DialogTexts & { choices: Choice<Value>[] }): Promise<Value | undefined>;
  confirm(options: ConfirmOptions): Promise<boolean>;
  /** Asks before a form loses what was typed. */
  confirmDiscard(): Promise<boolean>;
  promptText(options: TextPromptOptions): Promise<boolean>;
}

function createDialogs(showDialog: ShowDialog): Dialogs {
  const showSheet: Dialogs['showSheet'] = ({ title, message }, renderContent) =>
    showDialog((controls) => (
      <Sheet title={title} message={message} controls={controls}>
        {renderContent(controls.close)}
      </Sheet>
    ));

  const choose: Dialogs['choose'] = (options) =>
    showSheet(options, (close) => <ChoiceList choices={options.choices} onChoose={close} />);

  const confirm: Dialogs['confirm'] = async (options) => {
    const isConfirmed = await showSheet<boolean>(options, (close) => (
      <>
        <Button
          variant={options.isDestructive ? 'danger' : 'primary'}
          label={options.confirmLabel}
          onPress={() => close(true)}
        />
        <Button variant="secondary" label={options.cancelLabel ?? 'Cancel'} onPress={() => close(false)} />
      </>
    ));
    return isConfirmed === true;
  };

  const confirmDiscard = (): Promise<boolean> =>
    confirm({
      title: 'Discard what you typed?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep writing',
      isDestructive: true,
    });

  const promptText: Dialogs['promptText'] = async (options) =>
    (await showDialog<true>((controls) => (
      <TextPrompt {...options} controls={controls} confirmDiscard={confirmDiscard} />
    ))) === true;

  return { showSheet, choose, confirm, confirmDiscard, promptText };
}

export function useDialogs(): Dialogs {
  const showDialog = useShowDialog();
  return useMemo(() => createDialogs(showDialog), [showDialog]);
}
