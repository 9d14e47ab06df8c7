import { useMutation } from '@tanstack/react-query';
import { useState, type ComponentProps, type ReactNode } from 'react';

import { useErrorMessage } from '../api/errors';
import { Button, Sheet, TextField } from '../design';

export interface FieldSheetProps {
  title: string;
  submitLabel: string;
  field: ComponentProps<typeof TextField>;
  initialValue?: string;
  /** Returns the value to save, or null to show `invalidMessage`. The default rejects blank input. */
  parseValue?: (input: string) => string | null;
  invalidMessage: string;
  saveValue: (value: string) => Promise<unknown>;
  onSaved?: () => void;
  onClose: () => void;
  children?: ReactNode;
}

function parseRequiredText(input: string): string | null {
  return input.trim() || null;
}

/** A form of one text field. It stays open, with the text and the error, if saving fails. */
export function FieldSheet({
  title,
  submitLabel,
  field,
  initialValue = '',
  parseValue = parseRequiredText,
  invalidMessage,
  saveValue,
  onSaved,
  onClose,
  children,
}: FieldSheetProps) {
  const getErrorMessage = useErrorMessage();
  const [input, setInput] = useState(initialValue);
  const [error, setError] = useState<string | null>(null);

  const saving = useMutation({
    mutationFn: saveValue,
    onSuccess() {
      onClose();
      onSaved?.();
    },
    onError: cause => setError(getErrorMessage(cause)),
  });

  function changeInput(text: string): void {
    setInput(text);
    setError(null);
  }

  function submitInput(): void {
    const value = parseValue(input);
    setError(value ? null : invalidMessage);
    if (value && !saving.isPending) {
      saving.mutate(value);
    }
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button label={submitLabel} loading={saving.isPending} onPress={submitInput} />}
    >
      <TextField
        autoFocus
        enterKeyHint="done"
        {...field}
        value={input}
        error={error}
        onChangeText={changeInput}
        onSubmitEditing={submitInput}
      />
      {children}
    </Sheet>
  );
}
