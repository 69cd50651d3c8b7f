import { Button } from '@frostlane/app/src/components/Button';
import { Sheet } from '@frostlane/app/src/components/Sheet';
import { t } from '@frostlane/app/src/i18n';
import type { DatePickerProps } from '@frostlane/app/src/services/device';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';

export function DateInput({ title, mode, value, min, max, onPick, onDismiss }: DatePickerProps): ReactNode {
  const spell = (date: Date): string => format(date, mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm");
  const [text, setText] = useState(spell(value));
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('common.done')} disabled={!text} onPress={() => onPick(parseISO(text))} />}
    >
      <input
        aria-label={mode === 'date' ? 'Date' : 'Date and time'}
        type={mode === 'date' ? 'date' : 'datetime-local'}
        min={min && spell(min)}
        max={max && spell(max)}
        value={text}
        onChange={(event) => setText(event.target.value)}
        className="min-h-button rounded-full border border-input-line px-5 font-regular text-body"
      />
    </Sheet>
  );
}
