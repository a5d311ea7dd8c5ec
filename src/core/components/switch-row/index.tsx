import type { ComponentProps, ReactNode } from 'react';

import { Row } from '../row';
import { SwitchFace } from './_switch-face';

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
      trailing={<SwitchFace isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}
