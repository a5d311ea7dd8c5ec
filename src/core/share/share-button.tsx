import type { ComponentProps, ReactNode } from 'react';

import { RoundButton } from '../components';
import { useT } from '../i18n';
import { useShare } from './use-share';

interface Props extends Pick<ComponentProps<typeof RoundButton>, 'kind'> {
  /** Called at the press. */
  readonly text: () => string;
  readonly path: string;
}

export function ShareButton({ text, path, kind }: Props): ReactNode {
  const t = useT();
  const { shareText } = useShare();
  return (
    <RoundButton
      icon="share"
      kind={kind}
      label={t('share.label')}
      onPress={() => shareText(text(), path)}
    />
  );
}
