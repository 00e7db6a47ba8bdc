import type { ReactNode } from 'react';

import { Avatar, type AvatarPerson } from './Avatar';
import { ListRow, type ListRowProps } from './ListRow';

interface PersonRowProps extends Omit<ListRowProps, 'title' | 'leading'> {
  person: AvatarPerson;
  /** Defaults to the person's name. */
  title?: string;
}

export function PersonRow({ person, title, ...rowProps }: PersonRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      leading={<Avatar id={person.id} name={person.name} source={person.source} />}
      title={title ?? person.name}
    />
  );
}
