import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { useFrameworkQuery } from '../../api/frameworks';
import { Loaded } from '../../components/states';
import { FrameworkEditor } from './editor/FrameworkEditor';

export default function FrameworkPage(): ReactNode {
  const { frameworkId } = useParams();
  const query = useFrameworkQuery(frameworkId ?? skipToken);
  if (!frameworkId) return <FrameworkEditor />;
  return (
    <Loaded query={query}>
      {(framework) => <FrameworkEditor key={framework.id} framework={framework} />}
    </Loaded>
  );
}
