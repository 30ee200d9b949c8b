import {useState, type ReactElement} from 'react';
import type {Action} from '../hooks/useAction';
import {Button} from './Button';
import {Dialog} from './Dialog';

interface Props {
  label: string;
  title: string;
  message: string;
  keepLabel: string;
  confirmLabel: string;
  discard: Action<[]>;
}

/** Asks before it destroys work that cannot be brought back. */
export function DiscardButton({
  label,
  keepLabel,
  confirmLabel,
  discard,
  ...question
}: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const keep = (): void => setAsking(false);
  return (
    <>
      <Button
        variant="dangerPlain"
        label={label}
        onPress={() => setAsking(true)}
      />
      <Dialog
        {...question}
        visible={asking}
        icon="trash"
        tone="danger"
        onClose={keep}>
        <Button label={keepLabel} onPress={keep} />
        <Button
          variant="danger"
          label={confirmLabel}
          busy={discard.busy}
          onPress={discard.run}
        />
      </Dialog>
    </>
  );
}
