import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ComponentProps, type ReactNode } from 'react';

import { useErrorMessage } from '../api/errors';
import { Button, Sheet, TextField } from '../design';
import { refreshOrganization } from './useOrganization';

interface FieldSheetProps {
  title: string;
  submitLabel: string;
  field: ComponentProps<typeof TextField>;
  initialValue?: string;
  /** Returns the clean value, or null to show `invalidMessage`. */
  parseValue: (input: string) => string | null;
  invalidMessage: string;
  saveValue: (value: string) => Promise<unknown>;
  onSaved?: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** A form of one text field. It stays open, with the text and the error, if saving fails. */
export function FieldSheet(props: FieldSheetProps) {
  const { title, submitLabel, field, initialValue = '', onSaved, onClose, children } = props;
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  const [input, setInput] = useState(initialValue);
  const [error, setError] = useState<string | null>(null);

  const saving = useMutation({
    mutationFn: props.saveValue,
    async onSuccess() {
      await refreshOrganization(queryClient);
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
    const value = props.parseValue(input);
    setError(value ? null : props.invalidMessage);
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
