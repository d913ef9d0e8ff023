import type { ComponentProps, ReactNode } from 'react';
import { useOnline } from '../../api';
import { Confirm } from '../../ui';

/** Asks before a write. The connection can drop while the question is open. */
export function ConfirmWrite(props: ComponentProps<typeof Confirm>): ReactNode {
  const action = { ...props.action, disabled: !useOnline() };
  return <Confirm {...props} action={action} />;
}
