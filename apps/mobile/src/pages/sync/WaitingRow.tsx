import type { ReactNode } from 'react';
import { IconSquare } from '../../components/IconSquare';
import { Row } from '../../components/Row';
import type { UnsentItem } from '../../redux/attention';
import { useDescribeUnsent } from './useDescribeUnsent';
import { useOpenUnsent } from './useOpenUnsent';

export function WaitingRow({ item }: { item: UnsentItem }): ReactNode {
  const { icon, tone, ...words } = useDescribeUnsent()(item);
  const open = useOpenUnsent(item);
  return <Row {...words} leading={<IconSquare icon={icon} tone={tone} />} onPress={open} />;
}
