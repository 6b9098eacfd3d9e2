import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';

import { useCommand } from '@/hooks/use-command';
import type { CommandResult } from '@/lib/runtime/state-change';

import { Button } from './ui/button';
import { TextField } from './ui/text-field';

interface TextEntryFormProps {
  label: string;
  placeholder: string;
  initialText?: string;
  autoFocus?: boolean;
  submitLabel: string;
  onSubmit(text: string): Promise<CommandResult>;
  onSuccess(): void;
}

/** A one-field form for a sheet. A refusal keeps the text and shows the reason beside it. */
export function TextEntryForm(props: TextEntryFormProps): ReactElement {
  const [text, setText] = useState(props.initialText ?? '');
  const { errorMessage, trackCommand } = useCommand();
  const submitText = (): Promise<void> => trackCommand(props.onSubmit(text), props.onSuccess);
  return (
    <>
      <TextField
        InputComponent={BottomSheetTextInput}
        autoFocus={props.autoFocus}
        label={props.label}
        placeholder={props.placeholder}
        value={text}
        errorMessage={errorMessage}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Button label={props.submitLabel} onPress={submitText} />
    </>
  );
}
