import { Button } from '@/components/ui/Button';
import { HStack } from '@/components/ui/Layout';
import type { DateTimePickerProps, PdfViewerProps } from '@/services/device/device';
import { format } from 'date-fns/format';
import { useState } from 'react';

export function BrowserDateTimePicker({
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [parts, setParts] = useState({
    date: format(initialValue, 'yyyy-MM-dd'),
    time: format(initialValue, 'HH:mm'),
  });
  const value = new Date(`${parts.date}T${parts.time}`);
  return (
    <HStack>
      <input
        type={mode}
        aria-label={`Choose a ${mode}`}
        value={parts[mode]}
        onChange={(event) => setParts({ ...parts, [mode]: event.target.value })}
        style={{ flex: 1, minWidth: 0, padding: 10, font: '16px system-ui' }}
      />
      <Button variant="text" label="Cancel" onPress={onCancel} />
      <Button
        variant="outline"
        label="Done"
        onPress={Number.isNaN(value.getTime()) ? undefined : () => onConfirm(value)}
      />
    </HStack>
  );
}

export function BrowserPdfViewer({ uri }: PdfViewerProps) {
  return <iframe title="PDF document" src={uri} style={{ flex: 1, border: 0 }} />;
}
