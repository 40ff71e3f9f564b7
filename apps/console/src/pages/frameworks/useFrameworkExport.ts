import type { Framework } from '@tenon/domain';
import { useTranslation } from 'react-i18next';
import { useDownload } from '../../api/download';

export function useFrameworkExport(): (framework: Pick<Framework, 'id' | 'title'>) => void {
  const { language } = useTranslation().i18n;
  const { download } = useDownload();
  return ({ id, title }) =>
    download({ url: `/admin/frameworks/${id}/export`, params: { language } }, `${title}.csv`);
}
