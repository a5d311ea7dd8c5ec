import type { ComponentProps, ReactNode } from 'react';

import { Row } from '../row';
import { SwitchIndicator } from './_switch-indicator';

interface Props extends Pick<
  ComponentProps<typeof Row>,
  'leading' | 'title' | 'subtitle'
> {
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...rest }: Props): ReactNode {
  return (
    <Row
      {...rest}
      role="switch"
      aria-checked={isOn}
      chevron={false}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}
