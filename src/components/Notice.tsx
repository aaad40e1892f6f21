import type { PropsWithChildren, ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Card, layout, Row } from './Surface';
import { Txt } from './Txt';

interface NoticeProps extends PropsWithChildren {
  icon?: IconName;
  title: string;
  text?: string;
}

/** An empty, waiting or failed state, with what to do about it as its children. */
export function Notice({
  icon = 'information-circle-outline',
  title,
  text,
  children,
}: NoticeProps): ReactNode {
  return (
    <Card>
      <Row role="alert">
        <Icon name={icon} />
        <Txt variant="strong" style={layout.fill}>
          {title}
        </Txt>
      </Row>
      {text && <Txt soft>{text}</Txt>}
      {children}
    </Card>
  );
}
