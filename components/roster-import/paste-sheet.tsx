import { useState } from 'react';

import { ActionButton, BottomSheet, TextField } from '@/components/ui';

const VISIBLE_LINE_COUNT = 6;

type PasteSheetProps = { error?: string; onSubmit: (text: string) => void; onClose: () => void };

export function PasteSheet({ error, onSubmit, onClose }: PasteSheetProps) {
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';

  return (
    <BottomSheet
      isVisible
      title="Paste cells"
      hasUnsavedChanges={hasText}
      onClose={onClose}
      footer={<ActionButton label="Preview" isDisabled={!hasText} onPress={() => onSubmit(text)} />}
    >
      <TextField
        label="Cells"
        hint="Copy the rows from your spreadsheet, with their headings."
        error={error}
        value={text}
        onChangeText={setText}
        multiline
        numberOfLines={VISIBLE_LINE_COUNT}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
      />
    </BottomSheet>
  );
}
