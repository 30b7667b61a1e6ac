import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Chip, Chips, type ChoiceProps } from './Chips';
import { Dialog } from './Dialog';

interface Props<Value> extends ChoiceProps<Value> {
  /** What the chip reads while it narrows a list. Otherwise it reads `label`. */
  chosenLabel: string | undefined;
}

/** A filter's chip, which opens its choices. */
export function MenuChip<Value>({
  chosenLabel,
  onChange,
  ...choice
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Chip
        label={chosenLabel ?? choice.label}
        selected={chosenLabel !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={choice.label} onClose={close}>
          <Chips
            {...choice}
            onChange={value => {
              close();
              onChange(value);
            }}
          />
          <Button variant="link" label={t('common.cancel')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
