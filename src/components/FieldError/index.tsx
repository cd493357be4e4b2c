import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CircleAlertIcon } from '../icons';
import { IconText } from '../IconText';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <IconText
      role="alert"
      icon={CircleAlertIcon}
      text={message}
      color="incorrect"
    />
  );
}
