import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { History } from './History';

export default function HistoryTab(): ReactNode {
  return (
    <Card>
      <History />
    </Card>
  );
}
